import { sql } from 'kysely';
import { z } from 'zod';
import { newestFirst, type PageRequest, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';

export const videoSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    url: z.string().describe('A path on this server, which takes range requests.'),
    durationSec: z.int(),
    points: z.int(),
    retired: z.boolean(),
  })
  .meta({ id: 'Video' });

export const selectVideos = (db: Db) =>
  db
    .selectFrom('videos')
    .selectAll('videos')
    .select(sql<string>`'/videos/' || videos.id || '/file.mp4'`.as('url'));

export const listVideos = (db: Db, request: PageRequest) =>
  readPage(selectVideos(db), newestFirst('id'), request);

export const readVideo = (db: Db, id: string) =>
  selectVideos(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** To a worker, a retired video does not exist. */
export async function readOfferedVideo(db: Db, id: string) {
  const video = await readVideo(db, id);
  if (video.retired) throw notFound();
  return video;
}
