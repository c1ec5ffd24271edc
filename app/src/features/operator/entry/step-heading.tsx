import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { makeStyles, space } from '../../../ui/theme';
import { useDeskWidth } from '../desk-width';

const STEPS = ['entry', 'review', 'publication'] as const;

interface Props {
  title: string;
  note: string;
  /** `done` once everything is published. */
  step: (typeof STEPS)[number] | 'done';
}

export function StepHeading({ title, note, step }: Props): ReactNode {
  const { t } = useTranslation('operator');
  const styles = useStyles();
  const { table } = useDeskWidth();
  const current = step === 'done' ? STEPS.length : STEPS.indexOf(step);
  return (
    <Row gap="lg">
      <View style={styles.words}>
        <Text role="heading" aria-level={3} variant={table ? 'heading' : 'body'} strong>
          {title}
        </Text>
        <Text variant="secondary" color="muted">
          {note}
        </Text>
      </View>
      {table && (
        <Row aria-hidden>
          {STEPS.map((name, place) => (
            <Fragment key={name}>
              {place > 0 && <View style={styles.line} />}
              <View style={[styles.disc, place <= current && styles.reached]}>
                {place < current ? (
                  <Icon icon={Check} color="onAccent" size={14} />
                ) : (
                  <Text variant="label" strong color={place === current ? 'onAccent' : 'muted'}>
                    {place + 1}
                  </Text>
                )}
              </View>
              <Text
                variant="secondary"
                strong={place === current}
                color={place === current ? 'text' : 'muted'}
              >
                {t(`steps.${name}`)}
              </Text>
            </Fragment>
          ))}
        </Row>
      )}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  line: { width: space.xl, height: 1, marginHorizontal: space.xs, backgroundColor: colors.border },
  disc: {
    minWidth: space.xl,
    minHeight: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  reached: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
