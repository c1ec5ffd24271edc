import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { Card } from './card';
import { Column } from './layout';
import { radius, useColors } from './theme';

const LINE_WIDTHS = ['55%', '85%', '40%'] as const;

export function Skeleton({
  width = '100%',
  height = 16,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactNode {
  const backgroundColor = useColors().sunken;
  return <View style={{ width, height, backgroundColor, borderRadius: radius.chip }} />;
}

/** Cards of grey lines, in place of content that is loading. */
export function SkeletonCards({
  cards = 3,
  lines = 3,
}: {
  cards?: number;
  lines?: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
      {Array.from({ length: cards }, (_, card) => (
        <Card key={card} gap="md">
          {Array.from({ length: lines }, (_, line) => (
            <Skeleton key={line} width={LINE_WIDTHS[line % LINE_WIDTHS.length]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}
