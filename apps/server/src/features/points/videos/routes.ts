import { MAX_VIDEO_MEGABYTES, videoForm } from '@single-shift/rules';
import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { answerRange } from '../../../platform/http/byte-range.ts';
import { fileBytes, idParams, route, uploadedBytes } from '../../../platform/http/route.ts';
import { readToday, todaySchema } from '../today.ts';
import { retireVideo, uploadVideo } from './manage.ts';
import { listVideos, readOfferedVideo, readVideo, videoSchema } from './view.ts';
import { completeVideo, startVideo } from './watch.ts';

const watching = {
  method: 'POST',
  access: 'worker',
  params: idParams,
  reply: todaySchema,
} as const;

export const videoRoutes = [
  route({
    method: 'GET',
    url: '/videos/:id/file.mp4',
    summary: "A video's file. It needs no token, which a browser's player could not send.",
    access: 'public',
    params: idParams,
    reply: fileBytes,
    replyType: 'video/mp4',
    async handle({ db, providers }, { params, http: { request, reply } }) {
      const { byteSize } = await readOfferedVideo(db, params.id);
      const part = await providers.files.read(params.id, answerRange(request, reply, byteSize));
      reply.header('cache-control', 'private, max-age=31536000, immutable');
      return part;
    },
  }),
  route({
    ...watching,
    url: '/videos/:id/start',
    summary: 'Start the clock on a video',
    handle: (context, { params }) => startVideo(context, params.id).then(() => readToday(context)),
  }),
  route({
    ...watching,
    url: '/videos/:id/complete',
    summary: "Collect a video's points, once its length has passed since the start",
    handle: (context, { params }) =>
      completeVideo(context, params.id).then(() => readToday(context)),
  }),
  route({
    method: 'GET',
    url: '/staff/videos',
    summary: 'Videos, newest first',
    access: 'staff',
    query: pageQuery,
    reply: pageSchema(videoSchema),
    handle: ({ db }, { query }) => listVideos(db, query),
  }),
  route({
    method: 'POST',
    url: '/staff/videos',
    summary: 'Upload a video: an MP4 in H.264',
    access: 'coordinator',
    query: videoForm,
    body: uploadedBytes,
    uploadMegabytes: MAX_VIDEO_MEGABYTES,
    reply: videoSchema,
    status: 201,
    handle: async (context, { query, body }) =>
      readVideo(context.db, await uploadVideo(context, query, body)),
  }),
  route({
    method: 'POST',
    url: '/staff/videos/:id/retire',
    summary: 'Stop offering a video, and delete its file',
    access: 'coordinator',
    params: idParams,
    reply: videoSchema,
    handle: async (context, { params }) =>
      readVideo(context.db, await retireVideo(context, params.id)),
  }),
];
