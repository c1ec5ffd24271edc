import { getMe, updateMe, type User } from '@lab/core/api/account';
import type { RequestOf } from '@lab/core/api/endpoint';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useApi } from './services';
import { updateUser } from './session';

const QUERY_KEY = ['me'];

// A context, not the valtio state itself: at sign-out, screens then unmount before they see null.
export const UserContext = createContext<User | undefined>(undefined);

export function useMe(): User {
  const user = use(UserContext);
  if (!user) throw new Error('This screen needs a signed-in user');
  return user;
}

/** Keeps `useMe` in step with changes made on other devices. */
export function useRefreshedMe(): UseQueryResult<User> {
  const api = useApi();
  return useQuery({
    queryKey: QUERY_KEY,
    async queryFn({ signal }) {
      const user = await api.call(getMe);
      if (!signal.aborted) await updateUser(user);
      return user;
    },
  });
}

/** A change to the account, whose outcome every screen sees at once. */
export function useAccountChange<Input>(
  change: (input: Input) => Promise<User>,
): UseMutationResult<User, Error, Input> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: change,
    async onSuccess(user) {
      // A refresh that set out before the change would bring the old user back.
      await queries.cancelQueries({ queryKey: QUERY_KEY });
      await updateUser(user);
      // The server renames or cancels a changed person's open orders.
      void queries.invalidateQueries({ predicate: ({ meta }) => meta?.keep === 'personal' });
    },
  });
}

type Changes = RequestOf<typeof updateMe>['body'];

export function useUpdateMe(): UseMutationResult<User, Error, Changes> {
  const api = useApi();
  return useAccountChange((body: Changes) => api.call(updateMe, { body }));
}
