import type { OrderLine } from '@lab/core/api/orders';
import { mergePreparation } from '@lab/core/rules/preparation';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { SkeletonCards } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { Instruction } from '../catalogue/instruction';
import { useTestDetails } from '../catalogue/use-test-details';
import { useTestNames } from './use-test-names';

interface Props {
  tests: readonly Pick<OrderLine, 'testId' | 'name' | 'nameEn' | 'sensitive'>[];
  veiled: boolean;
}

/** One list of instructions for several tests. */
export function Preparation({ tests, veiled }: Props): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const format = useFormat();
  const namesOf = useTestNames();
  const { data: details, error, refetch } = useTestDetails();
  if (!details) {
    if (!error) return <SkeletonCards cards={1} />;
    return (
      <Banner
        message={t('preparation.missing')}
        action={{ label: t('common:tryAgain'), onPress: refetch }}
      />
    );
  }
  const groups = mergePreparation(tests, ({ testId }) => {
    const texts = details.texts(testId);
    return texts && format.pick(texts.preparation, texts.preparationEn);
  });
  if (groups.length === 0) return null;
  return (
    <Card gap="md">
      <Text role="heading" aria-level={2} strong>
        {t('preparation.title')}
      </Text>
      {groups.map((group, place) => (
        <Column key={place} gap="xs">
          {tests.length > 1 && (
            <Text variant="label" color="muted">
              {group.tests.length === tests.length
                ? t('preparation.forAll')
                : namesOf(group.tests, { veiled })}
            </Text>
          )}
          {group.instructions.map((text) => (
            <Instruction key={text} icon={Check} text={text} />
          ))}
        </Column>
      ))}
    </Card>
  );
}
