import { setStringAsync } from 'expo-clipboard';

/** False when a browser refuses. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text);
