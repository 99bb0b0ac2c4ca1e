import { TOTP } from 'otpauth';

/** What an authenticator app would show. */
export const appCode = (secret: string, now = new Date()) =>
  TOTP.generate({ secret, timestamp: now.getTime() });
