import type { Report } from '@lab/core/api/results';
import { dateIn } from '@lab/core/rules/calendar';
import { causesFor } from '@lab/core/rules/deviation-causes';
import { subjectOn } from '@lab/core/rules/range-choice';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Card } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useCatalogue } from '../../catalogue/use-catalogue';
import { useTestDetails } from '../../catalogue/use-test-details';

export interface Topic {
  topic: 'about' | 'reading' | 'causes';
  text: string;
}

/** What the catalogue says of an analyte, for the patient of a report. */
export function useExplanation(
  analyteId: string | null,
  { patient, timezone, takenAt }: Report,
): Topic[] {
  const format = useFormat();
  const details = useTestDetails().data;
  const tests = useCatalogue().data?.tests;
  return useMemo(() => {
    if (!details || !analyteId) return [];

    const measuring = tests?.filter(({ analyteIds }) => analyteIds.includes(analyteId)) ?? [];
    const [narrowest] = measuring.sort((a, b) => a.analyteIds.length - b.analyteIds.length);
    const texts = narrowest && details.texts(narrowest.id);
    const subject = subjectOn(patient, dateIn(timezone, takenAt));
    const causes = causesFor(details.analyte(analyteId)?.ranges ?? [], subject).map((each) =>
      format.pick(each.deviationCauses, each.deviationCausesEn),
    );
    const topics = [
      { topic: 'about', text: texts && format.pick(texts.description, texts.descriptionEn) },
      {
        topic: 'reading',
        text: texts && format.pick(texts.interpretation, texts.interpretationEn),
      },
      { topic: 'causes', text: causes.join('\n') },
    ] as const;
    return topics.flatMap(({ topic, text }) => (text ? { topic, text } : []));
  }, [details, tests, analyteId, patient, timezone, takenAt, format]);
}

export function AnalyteExplanation({ topics }: { topics: Topic[] }): ReactNode {
  const { t } = useTranslation('results');
  return (
    <Column gap="md">
      {topics.map(({ topic, text }) => (
        <Card key={topic} gap="xs">
          <Text role="heading" aria-level={2} strong>
            {t(`trend.${topic}`)}
          </Text>
          <Text selectable>{text}</Text>
        </Card>
      ))}
      <Text variant="label" color="muted" align="center">
        {t('report.disclaimer')}
      </Text>
    </Column>
  );
}
