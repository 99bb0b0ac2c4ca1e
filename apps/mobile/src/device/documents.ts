import { Directory } from 'expo-file-system';
import { printAsync } from 'expo-print';

// Both dialogs report being closed as an error.
const closed = () => undefined;

/** The system's print dialog, which also saves as PDF. */
export const printPage = (html: string): Promise<void> => printAsync({ html }).catch(closed);

/** Into a folder that the worker picks, so that the app keeps no copy. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const folder = await Directory.pickDirectoryAsync().catch(closed);
  await folder?.createFile(name, mimeType).write(text);
}
