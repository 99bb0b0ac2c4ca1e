import { apiTokenForm, inputErrorOf, staffAccountForm } from '@single-shift/rules';
import { z } from 'zod';
import {
  addApiToken,
  addStaff,
  readStaffByEmail,
  resetAuthenticator,
} from '../features/auth/index.ts';
import { contextFor } from '../platform/context.ts';
import { rotateKey } from '../platform/keys/rotate.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { invalidInput, Problem } from '../platform/problem.ts';
import type { System } from '../system.ts';

/** What the operator can ask for. It is plain data, so that it can cross the control socket. */
const operationSchema = z.discriminatedUnion('command', [
  staffAccountForm.extend({ command: z.literal('staff add') }),
  staffAccountForm.pick({ email: true }).extend({ command: z.literal('staff reset-totp') }),
  apiTokenForm.extend({ command: z.literal('token add') }),
  z.object({ command: z.literal('check') }),
  z.object({ command: z.literal(['backup', 'restore']), file: z.string() }),
  z.object({ command: z.literal('key rotate'), newKey: z.string().optional() }),
]);
export type OperationRequest = { command: z.output<typeof operationSchema>['command'] };

export const outcomeSchema = z.object({ ok: z.boolean(), output: z.string() });
export type Outcome = z.output<typeof outcomeSchema>;

async function check(system: System): Promise<Outcome> {
  const findings = await system.check();
  const lines = findings.map(({ statement, brokenBy }) =>
    brokenBy.length === 0 ? `ok      ${statement}` : `BROKEN  ${statement}: ${brokenBy.join(', ')}`,
  );
  return { ok: findings.every(({ brokenBy }) => brokenBy.length === 0), output: lines.join('\n') };
}

async function dispatch(system: System, request: unknown): Promise<Outcome> {
  const { data: operation, error } = operationSchema.safeParse(request, { reportInput: true });
  if (error) throw invalidInput(error.issues.map(inputErrorOf));

  const context = contextFor(system.services, { kind: 'operator' });
  switch (operation.command) {
    case 'staff add': {
      const { name, email, password, role } = operation;
      await addStaff(context, { name, email, password, role });
      return { ok: true, output: `Added ${email} as ${role}.` };
    }
    case 'staff reset-totp': {
      const { id, email } = await readStaffByEmail(context.db, operation.email);
      await resetAuthenticator(context, id);
      return { ok: true, output: `Signed ${email} out, and removed their authenticator.` };
    }
    case 'token add':
      return {
        ok: true,
        output: await addApiToken(context, { name: operation.name, role: operation.role }),
      };
    case 'check':
      return check(system);
    // Loaded on demand, so that a server does not carry them.
    case 'backup':
      return (await import('../platform/backup/back-up.ts')).backUp(context, operation.file);
    case 'restore': {
      const { restore } = await import('../platform/backup/restore.ts');
      return { ok: true, output: await restore(system.services, operation.file) };
    }
    case 'key rotate':
      return { ok: true, output: await rotateKey(system.services, operation.newKey) };
  }
}

export const perform = (system: System, request: unknown): Promise<Outcome> =>
  dispatch(system, request).catch((error: unknown) => {
    if (error instanceof Problem || error instanceof OperatorError)
      return { ok: false, output: error.message };
    throw error;
  });
