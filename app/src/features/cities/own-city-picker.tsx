import type { ReactNode } from 'react';
import { useMe, useUpdateMe } from '../../infra/use-me';
import { useErrorToast } from '../../ui/use-error-toast';
import { CityPicker } from './city-picker';

/** Moves the user to another city. Their usual office stays behind. */
export function OwnCityPicker({ onClose }: { onClose: () => void }): ReactNode {
  const { cityId } = useMe();
  const update = useUpdateMe();
  const showError = useErrorToast();
  return (
    <CityPicker
      selectedId={cityId}
      onClose={onClose}
      onChoose={({ id }) => {
        if (id !== cityId)
          update.mutateAsync({ cityId: id, chosenOfficeId: null }).catch(showError);
      }}
    />
  );
}
