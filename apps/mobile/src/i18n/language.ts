import type { Language } from '@single-shift/rules';
import type { Bilingual } from '@single-shift/words';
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

const resolve = ({ chosen }: { chosen: Language | null }): Language => chosen ?? deviceLanguage();

export const currentLanguage = (): Language => resolve(useLanguageChoice.getState());

export const chooseLanguage = (chosen: Language) => useLanguageChoice.setState({ chosen });

/** Texts stand beside the code that shows them, in both languages, and `t` picks one. */
export function useLanguage() {
  const language = useLanguageChoice(resolve);
  return { language, t: (text: Bilingual): string => text[language] };
}
