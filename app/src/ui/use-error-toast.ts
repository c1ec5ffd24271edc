import { useErrorText } from '../i18n/use-error-text';
import { toast } from './toast';

/** Shows why an action failed, where no form is left on screen to say it. */
export function useErrorToast(): (error: unknown) => void {
  const errorText = useErrorText();
  return (error) => toast(errorText(error));
}
