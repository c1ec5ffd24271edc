import type { Report } from '@lab/core/api/results';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

/** What one tap uncovers: an order, a report, all of one person's analytes, or one of their trends. */
export type Veil = `${'order' | 'report' | 'analytes' | 'trend'} ${string}`;

// In memory alone: neither a link nor a restart may uncover a sensitive result.
const state = proxy({ lifted: [] as Veil[] });

export const liftVeil = (veil: Veil): void => void state.lifted.push(veil);

export const lowerVeils = (): void => void (state.lifted = []);

export const useIsLifted = (veil: Veil): boolean => useSnapshot(state).lifted.includes(veil);

/** Covers everything again when the app is left, and at sign-out. */
export function useVeilsLoweredOnLeaving(): void {
  useEffect(() => {
    const listener = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') lowerVeils();
    });
    return () => {
      listener.remove();
      lowerVeils();
    };
  }, []);
}

export const withoutSensitive = (report: Report): Report =>
  report.sensitive
    ? { ...report, groups: report.groups.filter(({ sensitive }) => !sensitive) }
    : report;
