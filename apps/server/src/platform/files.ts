import type { Context } from './context.ts';
import type { Job } from './feature.ts';
import { newId } from './ids.ts';

export const deleteFileJob: Job = {
  name: 'delete file',
  run: ({ providers }, fileId) => providers.files.delete(fileId),
};

/** Stores a new file and then records it under its id. If the record is refused, the file goes too. */
export async function storeFile(
  { providers }: Context,
  bytes: (fileId: string) => Uint8Array,
  record: (fileId: string) => Promise<string>,
): Promise<string> {
  const fileId = newId();
  try {
    await providers.files.put(fileId, bytes(fileId));
    const recordedId = await record(fileId);
    // A retry is answered with the file of its first try.
    if (recordedId !== fileId) await providers.files.delete(fileId);
    return recordedId;
  } catch (error) {
    await providers.files.delete(fileId);
    throw error;
  }
}
