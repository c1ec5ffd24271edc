import type { CatalogueAnalyte, TestTexts } from '@lab/core/api/catalogue';
import type { IndexedTest } from '@lab/core/api/catalogue-download';
import { addTo } from '@lab/core/group-by';
import { causesFor } from '@lab/core/rules/deviation-causes';
import { subjectOn, type Subject } from '@lab/core/rules/range-choice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Accordion } from '../../ui/accordion';
import { RowsCard } from '../../ui/card';
import { Column } from '../../ui/layout';
import { QueryState } from '../../ui/query-state';
import { Text } from '../../ui/text';
import { useToday } from '../cities/use-cities';
import { givenName } from '../people/given-name';
import { useChosenPerson } from '../people/use-people';
import { PreparationCard } from './preparation-card';
import { TestRanges } from './test-ranges';
import { useTestDetails } from './use-test-details';

const TOPICS = ['description', 'indications', 'interpretation'] as const;

interface TopicsProps {
  texts: TestTexts | undefined;
  analytes: CatalogueAnalyte[];
  subject: Subject;
}

function Topics({ texts, analytes, subject }: TopicsProps): ReactNode {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const namesByCause = new Map<string, string[]>();
  for (const analyte of analytes) {
    for (const { deviationCauses, deviationCausesEn } of causesFor(analyte.ranges, subject)) {
      const cause = format.pick(deviationCauses, deviationCausesEn) ?? '';
      addTo(namesByCause, cause, format.name(analyte));
    }
  }
  return (
    <RowsCard>
      {TOPICS.map((topic) => {
        const text = texts && format.pick(texts[topic], texts[`${topic}En`]);
        return text ? (
          <Accordion key={topic} title={t(`test.${topic}`)}>
            <Text selectable>{text}</Text>
          </Accordion>
        ) : null;
      })}
      {namesByCause.size > 0 && (
        <Accordion title={t('test.causes')}>
          {[...namesByCause].map(([cause, names]) => (
            <Column key={cause}>
              {analytes.length > 1 && <Text strong>{names.join('; ')}</Text>}
              <Text selectable>{cause}</Text>
            </Column>
          ))}
          <Text variant="secondary" color="muted">
            {t('test.noDiagnosis')}
          </Text>
        </Accordion>
      )}
    </RowsCard>
  );
}

/** All that there is to read about a test, for the person whom the order is for. */
export function TestGuide({ test }: { test: IndexedTest }): ReactNode {
  const person = useChosenPerson('order');
  const subject = subjectOn(person, useToday());
  const reader = { ...subject, name: person.dependantId ? givenName(person.name) : null };
  return (
    <QueryState query={useTestDetails()}>
      {(details) => {
        const texts = details.texts(test.id);
        const analytes = test.analyteIds.flatMap((id) => details.analyte(id) ?? []);
        return (
          <>
            {texts && <PreparationCard texts={texts} />}
            <TestRanges analytes={analytes} reader={reader} />
            <Topics texts={texts} analytes={analytes} subject={subject} />
          </>
        );
      }}
    </QueryState>
  );
}
