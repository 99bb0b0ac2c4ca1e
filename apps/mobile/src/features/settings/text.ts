export const CHANGE_PASSWORD = { ja: 'パスワードを変更', en: 'Change password' };
export const DELETE_ACCOUNT = { ja: '退会する', en: 'Delete account' };
