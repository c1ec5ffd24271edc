import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../ui/confirm';
import { IconButton } from '../../ui/icon-button';
import { refillCart } from './cart-state';

export function EmptyCartButton(): ReactNode {
  const { t } = useTranslation('cart');

  async function askAndEmpty(): Promise<void> {
    const question = { ...t('clearQuestion', { returnObjects: true }), destructive: true };
    if (await confirm(question)) refillCart([]);
  }

  return <IconButton icon={Trash} label={t('clear')} onPress={askAndEmpty} />;
}
