import type { CatalogueAnalyte, CatalogueRange } from '@lab/core/api/catalogue';
import { chooseRange, type Subject } from '@lab/core/rules/range-choice';
import { rangeText } from '@lab/core/rules/range-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles, radius, space } from '../../ui/theme';
import { useRoom } from '../../ui/use-room';
import { ADULT_AGE, ageGroup, bandLabel } from './band-label';

const ROWS_UNFOLDED = 6;
const SEX_ORDER = ['any', 'f', 'm'];

/** Whose band is highlighted. `name` is null for the account's owner. */
export interface Reader extends Subject {
  name: string | null;
}

export const hasBounds = ({ low, high }: CatalogueRange): boolean => low !== null || high !== null;

const isChildrens = (range: CatalogueRange): boolean => ageGroup(range) === 'children';

const childrenWomenMen = (a: CatalogueRange, b: CatalogueRange): number =>
  Number(isChildrens(b)) - Number(isChildrens(a)) ||
  (isChildrens(a) ? a.ageMinYears - b.ageMinYears : 0) ||
  SEX_ORDER.indexOf(a.sex) - SEX_ORDER.indexOf(b.sex) ||
  a.ageMinYears - b.ageMinYears;

function BandRow({ range, mark }: { range: CatalogueRange; mark: string | null }): ReactNode {
  const { t } = useTranslation('catalogue');
  const styles = useStyles();
  const format = useFormat();
  const { cramped } = useRoom();
  const ink = { variant: 'secondary', strong: !!mark, color: mark ? 'accent' : 'text' } as const;
  const condition = format.pick(range.condition, range.conditionEn);
  return (
    <Row role="row" accessible wrap={cramped} style={[styles.row, !!mark && styles.marked]}>
      <Column role="cell" grow={!cramped} style={cramped && styles.ownLine}>
        <Row wrap style={styles.label}>
          <Text {...ink}>{bandLabel(t, range)}</Text>
          {!!mark && <Badge tone="solid" label={mark} />}
        </Row>
        {!!condition && (
          <Text variant="label" color="muted">
            {condition}
          </Text>
        )}
      </Column>
      <Text role="cell" {...ink} align="right">
        {rangeText(format.locale, { low: range.lowDisplay, high: range.highDisplay })}
      </Text>
    </Row>
  );
}

interface Props {
  analyte: CatalogueAnalyte;
  reader: Reader;
  /** Has a card to itself, instead of standing under its analyte's name. */
  standsAlone?: boolean;
}

export function RangeTable({ analyte, reader, standsAlone }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const styles = useStyles();
  const format = useFormat();
  const { cramped } = useRoom();
  const [showsAll, setShowsAll] = useState(false);

  const bands = analyte.ranges.filter(hasBounds).sort(childrenWomenMen);
  const { applied, conditional } = chooseRange(analyte.ranges, reader);
  const isChild = reader.wholeYears < ADULT_AGE;
  const near = bands.filter(
    (band) => band === applied || ageGroup(band) !== (isChild ? 'adults' : 'children'),
  );
  const shown = showsAll || bands.length <= ROWS_UNFOLDED || near.length === 0 ? bands : near;
  const expected = format.pick(analyte.expectedText, analyte.expectedTextEn);

  function note(): string | null {
    if (bands.length === 0) return expected ? null : t('ranges.none');
    if (conditional.length > 0) return t('ranges.conditional');
    if (applied && hasBounds(applied)) return null;
    return reader.name ? t('ranges.noneFor', { name: reader.name }) : t('ranges.noneForYou');
  }

  const footnote = note();
  return (
    <Column gap="xs">
      <Row wrap={cramped} justify="space-between">
        <Text strong={standsAlone} {...(!standsAlone && { variant: 'label', color: 'muted' })}>
          {t(bands.length === 0 && expected ? 'ranges.expected' : 'ranges.title')}
        </Text>
        <Text variant="label" color="muted">
          {format.pick(analyte.unit, analyte.unitEn)}
        </Text>
      </Row>
      {!!expected && <Text>{expected}</Text>}
      {bands.length > 0 && (
        <View role="table" aria-label={format.name(analyte)}>
          {shown.map((range, at) => (
            <BandRow
              key={at}
              range={range}
              mark={range === applied ? (reader.name ?? t('ranges.forYou')) : null}
            />
          ))}
        </View>
      )}
      {!!footnote && (
        <Text variant="secondary" color="muted">
          {footnote}
        </Text>
      )}
      {shown.length < bands.length && (
        <Button
          variant="text"
          compact
          label={t(isChild ? 'ranges.showAdults' : 'ranges.showChildren')}
          onPress={() => setShowsAll(true)}
          style={styles.unfold}
        />
      )}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, paddingVertical: 6 },
  ownLine: { width: '100%' },
  label: { rowGap: 2 },
  marked: { borderRadius: radius.chip, backgroundColor: colors.accentTint },
  unfold: { alignSelf: 'flex-start', margin: -space.md, marginTop: -space.sm },
}));
