import { DOC_TYPES, MAX_PHOTO_MEGABYTES, PHOTO_SIDES, SIDES_NEEDED } from '@single-shift/rules';
import { z } from 'zod';
import { done, emptyReply, idParams, route, uploadedBytes } from '../../../platform/http/route.ts';
import { submitIdentity } from './submit.ts';
import { startUpload, uploadPhoto } from './upload.ts';
import { identitySchema, readIdentity } from './view.ts';

export const photoParams = idParams.extend({ side: z.enum(PHOTO_SIDES) });

const docTypeBody = z.object({ docType: z.enum(DOC_TYPES) });

export const workerDocumentRoutes = [
  route({
    method: 'GET',
    url: '/identity',
    summary: "Where the worker's identity check stands",
    access: 'worker',
    reply: identitySchema,
    handle: ({ db, actor }) => readIdentity(db, actor.id),
  }),
  route({
    method: 'POST',
    url: '/identity/uploads',
    summary: 'Choose a type of ID, and get an address to PUT each of its photos to',
    access: 'worker',
    body: docTypeBody,
    reply: z.object({
      urls: z.object({ front: z.string(), back: z.string().optional(), selfie: z.string() }),
    }),
    status: 201,
    async handle(context, { body, http: { request } }) {
      const workerId = await startUpload(context, body.docType);
      const urlOf = (side: string) =>
        `${request.protocol}://${request.host}/uploads/id/${workerId}/${side}.jpg`;
      const back = SIDES_NEEDED[body.docType].includes('back') ? urlOf('back') : undefined;
      return { urls: { front: urlOf('front'), back, selfie: urlOf('selfie') } };
    },
  }),
  route({
    method: 'PUT',
    url: '/uploads/id/:id/:side.jpg',
    summary: 'Upload one photo of an ID: a JPEG, PNG or WebP',
    access: 'worker',
    params: photoParams,
    body: uploadedBytes,
    uploadMegabytes: MAX_PHOTO_MEGABYTES,
    reply: emptyReply,
    handle: (context, { params, body }) =>
      uploadPhoto(context, params.id, params.side, body).then(done),
  }),
  route({
    method: 'POST',
    url: '/identity',
    summary: 'Submit the uploaded photos for review',
    access: 'worker',
    body: docTypeBody,
    reply: identitySchema,
    status: 201,
    handle: async (context, { body }) =>
      readIdentity(context.db, await submitIdentity(context, body.docType)),
  }),
];
