import { Share } from 'react-native';

/** False where there is no share sheet to open. */
export const shareLink = (text: string, url: string): Promise<boolean> =>
  // Android passes on the message alone, so the link goes in it.
  Share.share({ message: `${text}\n${url}` }).then(
    () => true,
    () => false,
  );
