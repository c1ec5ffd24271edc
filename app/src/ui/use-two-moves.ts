import { useNavigationContainerRef } from 'expo-router';

/**
 * Closes screens and then opens another. Made as one move, the new screen would take the place of
 * the uncovered one in a browser's history, and Back could leave the app.
 */
export function useTwoMoves(): (close: () => void, open: () => void) => void {
  const container = useNavigationContainerRef();
  return (close, open) => {
    const stop = container.addListener('state', () => {
      stop();
      // The router writes the first move into the history once its listeners have run.
      setTimeout(open);
    });
    close();
  };
}
