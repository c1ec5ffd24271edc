import { usePathname } from 'expo-router';
import { useEffect, useId, type ReactNode } from 'react';
import { proxy, useSnapshot } from 'valtio';
import { ConfirmDialog, dismissScreenQuestion } from './confirm';
import { ToastView } from './toast';

const sheets = proxy<string[]>([]);

/**
 * Where toasts and questions appear. The root and each sheet have one, and only the topmost draws:
 * nothing outside a native modal can show above it.
 */
export function Overlays({ root }: { root?: boolean }): ReactNode {
  const id = useId();
  const screen = usePathname();
  useEffect(() => {
    if (root) dismissScreenQuestion();
  }, [root, screen]);
  useEffect(() => {
    if (root) return;
    sheets.push(id);
    return () => void sheets.splice(sheets.indexOf(id), 1);
  }, [id, root]);
  if (useSnapshot(sheets).at(-1) !== (root ? undefined : id)) return null;
  return (
    <>
      <ToastView />
      <ConfirmDialog />
    </>
  );
}
