export const SIGN_UP = { ja: 'はじめる', en: 'Get started' };
export const SIGN_IN = { ja: 'ログイン', en: 'Sign in' };
export const UNAVAILABLE = {
  ja: 'ログインできません。もう一度お試しください',
  en: 'Sign-in unavailable, retry',
};
