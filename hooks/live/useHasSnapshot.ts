import { useLiveState } from './useLiveState';

/** False until the first sample. */
export function useHasSnapshot(): boolean {
  return useLiveState(({ snapshot }) => snapshot !== null);
}
