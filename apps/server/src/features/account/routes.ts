import { preferencesForm, profileForm } from '@single-shift/rules';
import { z } from 'zod';
import { route } from '../../platform/http/route.ts';
import { savePreferences } from '../notifications/index.ts';
import { meSchema, readMe } from './me.ts';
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
