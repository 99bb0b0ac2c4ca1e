import { invalidField } from '../../platform/problem.ts';
import { hashPassword } from '../../platform/secrets.ts';

const PRODUCT_NAME = 'singleshift';

async function isGuessable(password: string): Promise<boolean> {
  // The commonest passwords of published leaks. Most commands never need to unpack them.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const plain = password.normalize('NFKC').toLowerCase();
  return (
    dictionary['passwords-common'].includes(plain) ||
    /^(.)\1*$/u.test(plain) ||
    plain.replaceAll(/\P{L}/gu, '') === PRODUCT_NAME
  );
}

/** Refuses what a guesser would try first, which no throttle can stop. */
export async function hashNewPassword(password: string, field = 'password'): Promise<string> {
  if (await isGuessable(password)) throw invalidField(field, { code: 'too_common' });
  return hashPassword(password);
}
