import { Readable } from 'node:stream';
import { NoSuchKey, S3, S3ServiceException } from '@aws-sdk/client-s3';
import type { Config } from '../platform/config.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { type FileStore, MissingFile } from '../platform/providers.ts';

/** Each file is an object named by its id. Fails at once if the bucket cannot be used. */
export async function connectToS3(settings: NonNullable<Config['s3']>): Promise<FileStore> {
  const { bucket: Bucket, endpoint, region, credentials } = settings;
  const s3 = new S3({
    region,
    credentials,
    // Only Amazon is sure to have a host name for each bucket.
    ...(endpoint && { endpoint, forcePathStyle: true }),
    defaultsMode: 'standard',
    // Several compatible stores refuse the newer checksums. The signature covers the body anyway.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // By default, the SDK waits for ever.
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000 },
  });

  // Unlike a HEAD of the bucket, a listing that fails says why.
  await s3.listObjectsV2({ Bucket, MaxKeys: 1 }).catch((error: NodeJS.ErrnoException) => {
    const reason = error instanceof S3ServiceException ? error.name : (error.code ?? error.name);
    throw new OperatorError(
      `Cannot use S3_BUCKET ${Bucket}: ${reason}. Check it and the other S3_ settings.`,
    );
  });

  async function bodyOf(Key: string, Range?: string) {
    const { Body } = await s3.getObject({ Bucket, Key, Range }).catch((error: unknown) => {
      throw error instanceof NoSuchKey ? new MissingFile(`The bucket has no ${Key}`) : error;
    });
    if (!Body) throw new Error(`The store sent no body for ${Key}`);
    return Body;
  }

  return {
    async put(Key, Body) {
      await s3.putObject({ Bucket, Key, Body });
    },
    get: async (id) => (await bodyOf(id)).transformToByteArray(),
    read: async (id, { start, end }) =>
      Readable.fromWeb((await bodyOf(id, `bytes=${start}-${end}`)).transformToWebStream()),
    async delete(Key) {
      await s3.deleteObject({ Bucket, Key });
    },
  };
}
