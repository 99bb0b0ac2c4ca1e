import type { Language } from '@single-shift/rules';

/** One text in every language, side by side, so that none can be left untranslated. */
export type Bilingual = Record<Language, string>;

/** Reads an `Accept-Language` header or a device's locale. Japanese unless another is first. */
export const languageOf = (locales: string | undefined): Language =>
  !locales || /^\s*(ja|\*)/i.test(locales) ? 'ja' : 'en';
