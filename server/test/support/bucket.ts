import { randomUUID } from 'node:crypto';
import { inject } from 'vitest';
import { callS3 } from '../../../scripts/scratch/seaweed';

/** An empty bucket in the `services` project's SeaweedFS. */
export async function scratchBucket() {
  const s3 = inject('s3');
  const name = `kochi-${randomUUID()}`;
  await callS3(s3, 'PUT', name);
  return {
    env: {
      S3_ENDPOINT: s3.endpoint,
      S3_BUCKET: name,
      S3_ACCESS_KEY_ID: s3.accessKeyId,
      S3_SECRET_ACCESS_KEY: s3.secretAccessKey,
    },
    /** The names of the image files in it. */
    async files() {
      const listing = await callS3(s3, 'GET', `${name}?list-type=2`);
      return [...listing.matchAll(/([\w-]+\.jpg)<\/Key>/g)].map(([, file]) => file).sort();
    },
  };
}
