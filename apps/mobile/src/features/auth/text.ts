import { MINIMUM_PASSWORD_LENGTH } from '@single-shift/rules';

export const SIGN_UP = { ja: 'はじめる', en: 'Get started' };
export const SIGN_IN = { ja: 'ログイン', en: 'Sign in' };
export const UNAVAILABLE = {
  ja: 'ログインできません。もう一度お試しください',
  en: 'Sign-in unavailable, retry',
};
export const PASSWORD_HINT = {
  ja: `${MINIMUM_PASSWORD_LENGTH}文字以上`,
  en: `At least ${MINIMUM_PASSWORD_LENGTH} characters`,
};
