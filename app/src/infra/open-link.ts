import { t } from 'i18next';
import { Linking } from 'react-native';
import { toast } from '../ui/toast';

/** A tablet may have no dialler and a phone no mail app; the address is then shown instead. */
function open(url: string, address: string): void {
  Linking.openURL(url).catch(() => toast(t('cannotOpen', { address })));
}

export const dial = (phone: string): void => open(`tel:${phone.replace(/[^\d+]/g, '')}`, phone);

export const writeMail = (address: string, subject: string): void =>
  open(`mailto:${address}?subject=${encodeURIComponent(subject)}`, address);
