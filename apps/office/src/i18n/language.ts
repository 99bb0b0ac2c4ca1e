import { type Bilingual, languageOf } from '@single-shift/words';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const useChoice = create(
  persist(() => ({ language: languageOf(navigator.language) }), { name: 'office-language' }),
);

export const currentLanguage = () => useChoice.getState().language;

export const switchLanguage = () =>
  useChoice.setState(({ language }) => ({ language: language === 'ja' ? 'en' : 'ja' }));

/** Texts stand beside the code that shows them, in both languages, and `t` picks one. */
export function useLanguage() {
  const { language } = useChoice();
  return { language, t: (text: Bilingual): string => text[language] };
}
