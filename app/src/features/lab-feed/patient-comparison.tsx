import type { WaitingItem } from '@lab/core/api/lab-feed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';
import { makeStyles, radius, space } from '../../ui/theme';

type Patient = NonNullable<WaitingItem['patient']>;

interface PanelProps {
  label: string;
  patient: Patient;
  /** What differs from this patient is marked. */
  against?: Patient;
}

function Panel({ label, patient, against = patient }: PanelProps): ReactNode {
  const { t } = useTranslation(['labFeed', 'common']);
  const format = useFormat();
  const styles = useStyles();
  const { name, sex, birthDate } = patient;
  const fact = (field: 'sex' | 'birthDate', value: string | null): ReactNode => {
    const differs = !!value && patient[field] !== against[field];
    return (
      <Text
        variant="secondary"
        strong={differs}
        color={differs ? 'high' : value ? 'text' : 'notice'}
      >
        {differs ? t('patient.differs', { value }) : (value ?? t(`patient.missing.${field}`))}
      </Text>
    );
  };
  return (
    <View style={styles.panel}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text strong>{name || t('patient.missing.name')}</Text>
      {fact('birthDate', birthDate && format.date(birthDate, 'numeric'))}
      {fact('sex', sex && t(`common:sex.${sex}`))}
    </View>
  );
}

interface Props {
  sent: Patient;
  numbers: string[];
  order: { number: string; patient: Patient } | null;
}

/** The lab's patient beside the order's. */
export function PatientComparison({ sent, numbers, order }: Props): ReactNode {
  const { t } = useTranslation('labFeed');
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <Panel
        label={[t('patient.sent'), ...numbers].join(' · ')}
        patient={sent}
        against={order?.patient}
      />
      {order && (
        <Panel label={`${t('patient.ordered')} · ${order.number}`} patient={order.patient} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    padding: space.md,
    borderRadius: radius.chip,
    backgroundColor: colors.sunken,
  },
}));
