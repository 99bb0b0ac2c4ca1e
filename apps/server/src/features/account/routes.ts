import { passwordForm, preferencesForm, profileForm } from '@single-shift/rules';
import { z } from 'zod';
import { done, emptyReply, route } from '../../platform/http/route.ts';
import { savePreferences } from '../notifications/index.ts';
import { deleteAccount } from './delete-account.ts';
import { deletionPreviewSchema, previewDeletion } from './deletion-preview.ts';
import { meSchema, readMe } from './me.ts';
import { ownDataSchema, readOwnData } from './own-data.ts';
import { saveProfile } from './save-profile.ts';

export const routes = [
  route({
    method: 'GET',
    url: '/me',
    summary: 'The signed-in worker',
    access: 'worker',
    reply: meSchema,
    handle: readMe,
  }),
  route({
    method: 'GET',
    url: '/me/data',
    summary: "A copy of the worker's own data",
    access: 'worker',
    reply: ownDataSchema,
    handle: readOwnData,
  }),
  route({
    method: 'GET',
    url: '/me/deletion',
    summary: 'What blocks deleting the account, and what would be lost',
    access: 'worker',
    reply: deletionPreviewSchema,
    handle: ({ db, actor }) => previewDeletion(db, actor.id),
  }),
  route({
    method: 'DELETE',
    url: '/me',
    summary: 'Delete the account, keeping only its wage records',
    access: 'worker',
    body: passwordForm,
    reply: emptyReply,
    handle: (context, { body, http }) =>
      deleteAccount(context, body.password, http.request.ip).then(done),
  }),
  route({
    method: 'PUT',
    url: '/me/profile',
    summary: 'Save the profile',
    access: 'worker',
    body: profileForm.extend({
      checkAgain: z
        .boolean()
        .optional()
        .describe('Agrees to verify again, after changing a verified name or birth date.'),
    }),
    reply: meSchema,
    handle: (context, { body }) => saveProfile(context, body).then(() => readMe(context)),
  }),
  route({
    method: 'PATCH',
    url: '/me/preferences',
    summary: 'Change the language, the prefecture or a toggle',
    access: 'worker',
    body: preferencesForm,
    reply: meSchema,
    handle: (context, { body }) => savePreferences(context, body).then(() => readMe(context)),
  }),
];
