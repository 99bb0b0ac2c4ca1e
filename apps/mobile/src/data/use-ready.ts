import { useIsRestoring } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useLanguageChoice } from '../i18n/language';
import { useLocalState } from './local-state';

const useHasLoaded = ({ persist }: typeof useLocalState | typeof useLanguageChoice) =>
  useSyncExternalStore<boolean>(persist.onFinishHydration, persist.hasHydrated);

/** Whether all that was saved on the device has been read back. */
export function useIsReady(): boolean {
  const loaded = [!useIsRestoring(), useHasLoaded(useLocalState), useHasLoaded(useLanguageChoice)];
  return loaded.every(Boolean);
}
