import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { listImages } from '../../src/admin/images';
import { withDatabase } from '../../src/db/database';
import { fileName } from '../../src/media/files';
import { VARIANTS } from '../../src/media/prints';
import { readSettings } from '../../src/settings';
import { configuredStore } from '../../src/storage/openStore';
import { ok } from './client';
import { picture } from './prints';
import type { startScene } from './scene';
import { reportedBy } from './server';

/** Every row of every table, and a hash of each image file that a row names. */
export function contentsOf(env: NodeJS.ProcessEnv) {
  const settings = readSettings(env);
  return withDatabase(settings, async ({ read }) => {
    const tables = {};
    for (const { name } of await read.introspection.getTables()) {
      const { rows } = await sql`select * from ${sql.table(name)}`.execute(read);
      tables[name] = rows.map(row => JSON.stringify(row)).sort();
    }
    const images = {};
    const store = configuredStore(settings);
    for (const id of await listImages(read)) {
      for (const name of VARIANTS.map(variant => fileName(id, variant))) {
        images[name] = createHash('sha256')
          .update((await store.get(name))!)
          .digest('hex');
      }
    }
    return { tables, images };
  });
}

/** Uses every feature, so that every table but the sweep's two to-do lists has rows. */
export async function useEveryFeature(scene: Awaited<ReturnType<typeof startScene>>) {
  const { admin, author, viewer, reporters, post } = scene;
  ok(await viewer.put(`/posts/${post.id}/like`));
  const [reportId] = await reportedBy([author], await viewer.comment(post, "桂浜 🌊 it's \\ fine"));
  ok(await admin.post(`/admin/reports/${reportId}/remove`));
  await reportedBy(reporters, await viewer.share());
  ok(await author.delete(`/posts/${(await author.share()).id}`));
  ok(await author.upload(await picture().negate().jpeg().toBuffer()));
  ok(await viewer.put(`/me/blocks/${reporters[0]!.id}`));
  ok(await admin.put(`/admin/users/${reporters[1]!.id}/suspension`));
}
