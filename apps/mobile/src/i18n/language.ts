import type { Language } from '@single-shift/rules';
import type { Bilingual } from '@single-shift/words';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceLanguage } from '../device/locale';
import { storage } from '../device/storage';

/** Null follows the device. */
export const useLanguageChoice = create(
  persist(() => ({ chosen: null as Language | null }), {
    name: 'language',
    storage: createJSONStorage(() => storage),
  }),
);

// Asking the device is too slow to do for every text. Android can change it under a running app.
const useDeviceLanguage = create(deviceLanguage);
AppState.addEventListener('change', () => useDeviceLanguage.setState(deviceLanguage(), true));

export const currentLanguage = (): Language =>
  useLanguageChoice.getState().chosen ?? useDeviceLanguage.getState();

export const chooseLanguage = (chosen: Language) => useLanguageChoice.setState({ chosen });

/** Texts stand beside the code that shows them, in both languages, and `t` picks one. */
export function useLanguage() {
  const onDevice = useDeviceLanguage();
  const language = useLanguageChoice().chosen ?? onDevice;
  return { language, t: (text: Bilingual): string => text[language] };
}
