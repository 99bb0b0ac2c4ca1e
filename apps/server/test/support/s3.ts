import { randomUUID } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';

/** A new bucket in the throwaway store that the test command starts. */
export async function createBucket() {
  if (!process.env.TEST_S3_URL)
    throw new Error('These tests need SeaweedFS. Run them with: npm run test:long');

  const { origin, username, password } = new URL(process.env.TEST_S3_URL);
  const s3 = new S3({
    endpoint: origin,
    forcePathStyle: true,
    region: 'us-east-1',
    defaultsMode: 'standard',
    credentials: { accessKeyId: username, secretAccessKey: password },
  });
  const Bucket = `test-${randomUUID()}`;
  await s3.createBucket({ Bucket });

  return {
    /** What makes the program keep its files there. */
    settings: {
      S3_BUCKET: Bucket,
      S3_ENDPOINT: origin,
      S3_ACCESS_KEY_ID: username,
      S3_SECRET_ACCESS_KEY: password,
    },
    names: async () => ((await s3.listObjectsV2({ Bucket })).Contents ?? []).map(({ Key }) => Key),
  };
}
