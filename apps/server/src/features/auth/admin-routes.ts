import { fields, staffAccountForm, staffPasswordForm, staffRoleForm } from '@single-shift/rules';
import { z } from 'zod';
import { pageQuery, pageSchema } from '../../platform/db/page.ts';
import { done, emptyReply, idParams, route } from '../../platform/http/route.ts';
import { signOutEverywhere } from './accounts.ts';
import { auditEntrySchema, auditQuery, readAuditLog } from './audit-log.ts';
import { issueResetCode } from './reset-password.ts';
import {
  addStaff,
  changeRole,
  disableStaff,
  enableStaff,
  resetAuthenticator,
  setStaffPassword,
} from './staff-accounts.ts';
import { listStaff, readStaff, staffSchema } from './staff-view.ts';

const staffAction = {
  method: 'POST',
  access: 'admin',
  params: idParams,
  reply: staffSchema,
} as const;

export const adminRoutes = [
  route({
    method: 'GET',
    url: '/staff/accounts',
    summary: 'Staff accounts and API tokens, newest first',
    access: 'admin',
    query: pageQuery,
    reply: pageSchema(staffSchema),
    handle: ({ db }, { query }) => listStaff(db, query),
  }),
  route({
    method: 'POST',
    url: '/staff/accounts',
    summary: 'Add a staff account',
    access: 'admin',
    body: staffAccountForm,
    reply: staffSchema,
    status: 201,
    handle: async (context, { body }) => readStaff(context.db, await addStaff(context, body)),
  }),
  route({
    ...staffAction,
    url: '/staff/accounts/:id/role',
    summary: "Change an account's role",
    body: staffRoleForm,
    handle: async (context, { params, body }) =>
      readStaff(context.db, await changeRole(context, params.id, body.role)),
  }),
  route({
    ...staffAction,
    url: '/staff/accounts/:id/password',
    summary: "Set an account's password, ending its sessions",
    body: staffPasswordForm,
    handle: async (context, { params, body }) =>
      readStaff(context.db, await setStaffPassword(context, params.id, body.password)),
  }),
  route({
    ...staffAction,
    url: '/staff/accounts/:id/reset-authenticator',
    summary: "Remove an account's authenticator and recovery codes, ending its sessions",
    handle: async (context, { params }) =>
      readStaff(context.db, await resetAuthenticator(context, params.id)),
  }),
  route({
    ...staffAction,
    url: '/staff/accounts/:id/disable',
    summary: 'Disable an account, or revoke an API token for good',
    handle: async (context, { params }) =>
      readStaff(context.db, await disableStaff(context, params.id)),
  }),
  route({
    ...staffAction,
    url: '/staff/accounts/:id/enable',
    summary: 'Let a disabled account sign in again',
    handle: async (context, { params }) =>
      readStaff(context.db, await enableStaff(context, params.id)),
  }),
  route({
    method: 'POST',
    url: '/staff/auth/reset-codes',
    summary: "Issue a worker's password reset code, to give by phone",
    access: 'admin',
    body: z.object({ workerId: fields.id }),
    reply: z.object({ code: z.string(), expiresAt: z.date() }),
    status: 201,
    handle: (context, { body }) => issueResetCode(context, body.workerId),
  }),
  route({
    ...staffAction,
    url: '/staff/workers/:id/signout',
    summary: 'End every session of a worker, as when their phone is lost',
    reply: emptyReply,
    handle: (context, { params }) => signOutEverywhere(context, params.id).then(done),
  }),
  route({
    method: 'GET',
    url: '/staff/audit',
    summary: 'What staff did, newest first',
    access: 'admin',
    query: auditQuery,
    reply: pageSchema(auditEntrySchema),
    handle: ({ db }, { query }) => readAuditLog(db, query),
  }),
];
