import { revisionOf, REVISIONS, type Change } from '@lab/core/rules/draft-entry';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Card } from '../../../ui/card';
import { withFieldGroup } from '../../../ui/form';
import { Text } from '../../../ui/text';
import { NO_REASONS, revisionsIn, unanswered } from './revisions';

export const EXPLANATION_FIELDS = {
  answer: 'answer',
  answers: 'answers',
  reasons: 'reasons',
} as const;

/** Asks which of the published values are corrected and which withdrawn, and why. */
export const ExplanationCard = withFieldGroup({
  defaultValues: unanswered([], NO_REASONS),
  props: { changes: [] as Change[] },
  render: function Render({ group, changes }) {
    const { t } = useTranslation('operator');
    const format = useFormat();
    const explanation = useStore(group.store, ({ values }) => values);
    const revisions = revisionsIn(changes, explanation);
    const replaced = changes.filter((change) => revisionOf(change) === 'either');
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
          replaced.map((change) => (
            <group.AppField key={change.row.key} name={`answers[${changes.indexOf(change)}]`}>
              {(field) => (
                <field.Choice
                  label={t('review.replaced', {
                    name: format.name(change.row),
                    value: format.decimal(change.row.current?.display ?? ''),
                  })}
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
