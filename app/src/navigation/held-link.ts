import { router, useGlobalSearchParams, useSegments, type UnknownInputParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import type { Area } from './area';
import { SECTIONS } from './sections';

interface Link {
  segments: string[];
  params: UnknownInputParams;
}

const PATIENT_SCREENS: string[] = SECTIONS.flatMap(({ name, above }) => [name, ...above]);
/** A screen inside one of these needs the tab's own list behind it. */
const TABS_WITH_STACKS = ['catalogue', 'orders'];

const isEntrance = (area?: Area): boolean => area === 'sign-in' || area === 'profile-setup';

function linkAt(url: string): Link {
  // Not `URL`, which takes the first segment of `labresults://report/1` for a host.
  const [path = '', query] = url.slice(url.indexOf(':') + 1).split('?');
  const params = Object.fromEntries(new URLSearchParams(query));
  return { segments: path.split('/').filter(Boolean), params };
}

function follow({ segments, params }: Link, area: Area): void {
  const [first = '', second] = segments.filter((segment) => !segment.startsWith('('));
  if (area !== (PATIENT_SCREENS.includes(first) ? '(patient)' : first)) return;
  const withAnchor = TABS_WITH_STACKS.includes(first) && !!second;
  router.navigate({ pathname: `/${segments.join('/')}`, params }, { withAnchor });
}

/**
 * Follows the last link that signing in stood in the way of, whether it started the app or came
 * later. It serves one sign-in, so no account is led to where the last one was going.
 * Not a hook: whatever reads the address is rendered again at every move.
 */
export function HeldLink({ area }: { area: Area | undefined }): null {
  const launch: Link = { segments: useSegments(), params: useGlobalSearchParams() };
  const held = useRef<Link | undefined>(launch);
  const lastArea = useRef<Area>(undefined);

  useEffect(() => {
    if (!area) return;
    const from = lastArea.current;
    lastArea.current = area;
    if (!isEntrance(area)) {
      if (held.current && isEntrance(from)) follow(held.current, area);
      held.current = undefined;
      return;
    }
    if (from === 'profile-setup' && area === 'sign-in') held.current = undefined;
    const arrivals = Linking.addEventListener('url', ({ url }) => (held.current = linkAt(url)));
    return () => arrivals.remove();
  }, [area]);
  return null;
}
