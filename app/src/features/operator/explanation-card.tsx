import { REVISIONS } from '@lab/core/rules/draft-entry';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { withFieldGroup } from '../../ui/form';
import { Text } from '../../ui/text';
import { NO_REASONS, revisionsIn, unanswered, type Revised } from './revisions';

export const EXPLANATION_FIELDS = {
  answer: 'answer',
  answers: 'answers',
  reasons: 'reasons',
} as const;

/** Asks which of the published values are corrected and which withdrawn, and why. */
export const ExplanationCard = withFieldGroup({
  defaultValues: unanswered([], NO_REASONS),
  props: { revised: [] as Revised[] },
  render: function Render({ group, revised }) {
    const { t } = useTranslation('operator');
    const explanation = useStore(group.store, ({ values }) => values);
    const revisions = revisionsIn(revised, explanation);
    const replaced = [...revised.entries()].filter(([, { revision }]) => revision === 'either');
    const answers = replaced.length > 1 ? ([...REVISIONS, 'mixed'] as const) : REVISIONS;
    const onlyWithdraws = replaced.length === 0 && !revisions.includes('correction');
    return (
      <Card gap="md">
        <Text strong>{t(onlyWithdraws ? 'review.withdrawing' : 'review.which')}</Text>
        {replaced.length > 0 && (
          <group.AppField name="answer">
            {(field) => (
              <field.Choice
                hideLabel
                label={t('review.which')}
                options={answers.map((value) => ({ value, label: t(`review.${value}.label`) }))}
              />
            )}
          </group.AppField>
        )}
        {explanation.answer === 'mixed' &&
          replaced.map(([place, { name, published }]) => (
            <group.AppField key={place} name={`answers[${place}]`}>
              {(field) => (
                <field.Choice
                  label={t('review.replaced', { name, value: published })}
                  options={REVISIONS.map((value) => ({ value, label: t(`review.${value}.short`) }))}
                />
              )}
            </group.AppField>
          ))}
        {REVISIONS.filter((each) => revisions.includes(each)).map((revision) => (
          <group.AppField key={revision} name={`reasons.${revision}`}>
            {(field) => (
              <field.Text
                autoComplete="off"
                label={t(`review.${revision}.reason`)}
                hint={t(`review.${revision}.effect`)}
              />
            )}
          </group.AppField>
        ))}
      </Card>
    );
  },
});
