import type { TestProject } from 'vitest/node';
import { startScratchPostgres } from '../../../scripts/scratch/postgres';
import { type ScratchS3, startScratchSeaweed } from '../../../scripts/scratch/seaweed';

declare module 'vitest' {
  interface ProvidedContext {
    postgres?: string;
    s3: ScratchS3;
  }
}

/** The global set-up of the `services` project. */
export default async function startServices(project: TestProject) {
  const postgres = await startScratchPostgres({ fsync: 'off', max_connections: '300' });
  const seaweed = await startScratchSeaweed().catch(async error => {
    await postgres.stop();
    throw error;
  });
  project.provide('postgres', postgres.url);
  project.provide('s3', seaweed.s3);
  return async () => void (await Promise.all([postgres.stop(), seaweed.stop()]));
}
