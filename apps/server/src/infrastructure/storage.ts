import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Config } from './config';

export type Storage = Disk;

/** Every file of a user lies under this prefix, which account deletion removes. */
export function getUserStoragePrefix(userId: string): string {
  return `users/${userId}`;
}

/** S3 credentials come from the AWS SDK's default chain, such as AWS_ACCESS_KEY_ID. */
export async function createStorage(config: Config): Promise<Storage> {
  if (config.S3_BUCKET === undefined) {
    const location = String(config.STORAGE_DIRECTORY);
    return new Disk(new FSDriver({ location, visibility: 'private' }));
  }
  // Loaded on demand: the AWS SDK slows every start.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket: config.S3_BUCKET,
      region: config.S3_REGION,
      endpoint: config.S3_ENDPOINT,
      forcePathStyle: config.S3_ENDPOINT !== undefined,
      visibility: 'private',
      supportsACL: false,
    }),
  );
}
