import { randomBytes } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { digest } from '../../platform/secrets.ts';

const RECOVERY_CODES = 10;

/** With 112 bits, a quick hash of a code cannot be searched. */
const RECOVERY_CODE_BYTES = 14;

/** Six digits every 30 seconds, which every authenticator app can make. */
export function newTotpSecret(email: string) {
  const totp = new TOTP({ issuer: 'Single Shift', label: email, secret: new Secret() });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** Allows a step either way, for a phone's clock and slow typing, but none up to `lastStep`. */
export function stepOfCode(code: string, secret: string, now: Date, lastStep: number | null) {
  const timestamp = now.getTime();
  const drift = TOTP.validate({
    token: code,
    secret,
    timestamp,
    window: 1,
    afterCounter: lastStep,
  });
  return drift === null ? undefined : TOTP.counter({ timestamp }) + drift;
}

export const newRecoveryCodes = (): string[] =>
  Array.from({ length: RECOVERY_CODES }, () =>
    randomBytes(RECOVERY_CODE_BYTES)
      .toString('hex')
      .replaceAll(/(.{4})\B/g, '$1-'),
  );

export const isRecoveryCode = (code: string): boolean => code.length > TOTP.defaults.digits;

export const hashRecoveryCode = (code: string): string =>
  digest(code.replaceAll('-', '').toLowerCase());
