import type { Identity } from '@lab/core/api/account';
import { useMemo } from 'react';
import { useSnapshot } from 'valtio';
import { accountState } from '../../infra/account-state';
import { useMe } from '../../infra/use-me';

export interface Person extends Identity {
  /** Null for the account's holder. */
  dependantId: string | null;
  removed: boolean;
}

/** A removed dependant takes no new orders, but their results stay readable. */
export type Purpose = 'order' | 'results';

const choice = accountState('person', { dependantId: null as string | null });

export function choosePerson(dependantId: string | null): void {
  choice.dependantId = dependantId;
}

/** The account's holder, then their dependants. */
export function usePeople(purpose: Purpose): [Person, ...Person[]] {
  const { name, sex, birthDate, dependants } = useMe();
  return useMemo(() => {
    // The patient's screens open only once the profile is complete.
    const holder = { name, sex, birthDate, dependantId: null, removed: false } as Person;
    const others = dependants
      .filter(({ removed }) => purpose === 'results' || !removed)
      .map(({ id, ...person }) => ({ ...person, dependantId: id }));
    return [holder, ...others];
  }, [name, sex, birthDate, dependants, purpose]);
}

/** Whom the cart, the highlighted range and the results are for. */
export function useChosenPerson(purpose: Purpose): Person {
  const people = usePeople(purpose);
  const { dependantId } = useSnapshot(choice);
  return people.find((person) => person.dependantId === dependantId) ?? people[0];
}
