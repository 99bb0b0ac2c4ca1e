import { useIsRestoring } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useLanguageChoice } from '../i18n/language';
import { useLocalState } from './local-state';

interface Saved {
  onFinishHydration: (listener: () => void) => () => void;
  hasHydrated: () => boolean;
}

const savedState: Saved = useLocalState.persist;
const savedLanguage: Saved = useLanguageChoice.persist;

const useHasLoaded = (saved: Saved) =>
  useSyncExternalStore(saved.onFinishHydration, saved.hasHydrated);

/** Whether all that was saved on the device has been read back. */
export function useIsReady(): boolean {
  const loaded = [!useIsRestoring(), useHasLoaded(savedState), useHasLoaded(savedLanguage)];
  return loaded.every(Boolean);
}
