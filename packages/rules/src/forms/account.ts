import { z } from 'zod';
import { STAFF_ROLES } from '../staff-roles.ts';
import { normaliseCode } from '../typed-text.ts';
import { email, freeText, requiredText, typed } from './fields.ts';

export const MINIMUM_PASSWORD_LENGTH = 8;
export const RESET_CODE_DIGITS = 8;

const newPassword = z.string().min(MINIMUM_PASSWORD_LENGTH).max(128);

const code = typed(normaliseCode, requiredText(32));

export const signUpForm = z.object({ email, password: newPassword });

export const signInForm = z.object({ email, password: z.string().min(1).max(128) });

export const resetRequestForm = z.object({ email });

export const resetForm = z.object({ email, code, password: newPassword });

export const codeForm = z.object({ code });

export const staffSignInForm = signInForm.extend({
  code: typed(normaliseCode, freeText(32)).optional(),
});

export const staffRoleForm = z.object({ role: z.enum(STAFF_ROLES) });

export const staffPasswordForm = z.object({ password: newPassword });

export const apiTokenForm = staffRoleForm.extend({ name: requiredText(100) });

export const staffAccountForm = apiTokenForm.extend(signUpForm.shape);

export const passwordForm = signInForm.pick({ password: true });
export const passwordChangeForm = passwordForm.extend({ newPassword });
