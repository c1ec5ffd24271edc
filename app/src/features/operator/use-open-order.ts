import { usePathname, useRouter } from 'expo-router';
import { dropFocus } from './keyboard';

interface OpenOrder {
  openId: string | undefined;
  /** Takes the place of the one that is open, so that Back never leads to another patient. */
  open: (orderId: string) => void;
  /** Shows the queue. */
  close: () => void;
}

export function useOpenOrder(): OpenOrder {
  const router = useRouter();
  const openId = /^\/desk\/order\/(.+)/.exec(usePathname())?.[1];
  return {
    openId,
    open(id) {
      dropFocus();
      if (!openId) router.navigate(`/desk/order/${id}`);
      else if (id !== openId) router.replace(`/desk/order/${id}`);
    },
    close: () => (openId ? router.dismissTo('/desk') : router.navigate('/desk')),
  };
}
