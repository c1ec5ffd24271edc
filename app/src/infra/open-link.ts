import type { Position } from '@lab/core/rules/distance';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { toast } from '../ui/toast';

/** A tablet may have no dialler and a phone no mail app; the address is then shown instead. */
function open(url: string, address: string): void {
  Linking.openURL(url).catch(() => toast(t('cannotOpen', { address })));
}

export const dial = (phone: string): void => open(`tel:${phone.replace(/[^\d+]/g, '')}`, phone);

export const writeMail = (address: string, subject: string): void =>
  open(`mailto:${address}?subject=${encodeURIComponent(subject)}`, address);

/** Hands over the destination only: the maps app finds the user by itself. */
export function openMaps({ lat, lng }: Position, address: string): void {
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.openstreetmap.org/directions?to=${lat},${lng}`,
  });
  open(url, address);
}
