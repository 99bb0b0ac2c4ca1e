import { failed, invalidField } from '../../platform/problem.ts';

export const wrongCredentials = () => failed({ code: 'invalid_credentials' });

export const wrongPassword = () => invalidField('password', { code: 'wrong_password' });

export const wrongCode = () => invalidField('code', { code: 'wrong_code' });
