import { languageOf } from '@single-shift/words';
import { getLocales } from 'expo-localization';

export const deviceLanguage = () => languageOf(getLocales()[0].languageTag);
