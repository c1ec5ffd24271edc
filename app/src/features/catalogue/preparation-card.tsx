import type { TestTexts } from '@lab/core/api/catalogue';
import { instructionsOf } from '@lab/core/rules/preparation';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { instructionIcon } from './icons';
import { Instruction } from './instruction';

export function PreparationCard({ texts }: { texts: TestTexts }): ReactNode {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const originals = instructionsOf(texts.preparation);
  const shown = instructionsOf(format.pick(texts.preparation, texts.preparationEn));
  const lines = shown.map((text, at) => ({
    text,
    icon: instructionIcon((originals.length === shown.length && originals[at]) || text),
  }));
  const specimen = format.pick(texts.specimen, texts.specimenEn);
  if (specimen) lines.push({ text: t('test.specimen', { specimen }), icon: TestTube });
  if (lines.length === 0) return null;
  return (
    <Card>
      <Text role="heading" aria-level={3} strong>
        {t('test.preparation')}
      </Text>
      {lines.map((line, at) => (
        <Instruction key={at} {...line} />
      ))}
    </Card>
  );
}
