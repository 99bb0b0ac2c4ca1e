import type { Language } from '@single-shift/rules';
import type { Bilingual } from '@single-shift/words';

export const CODE_LIFETIME_MINUTES = 10;

const TITLE: Bilingual = { ja: 'パスワードの再設定', en: 'Reset your password' };

const ASK_BY_PHONE: Bilingual = {
  ja: 'パスワードの再設定が依頼されました。再設定コードは事務局がお電話でお伝えします。',
  en: 'A password reset was asked for. The agency gives out the code by phone.',
};

const withCode = (code: string): Bilingual => ({
  ja: `再設定コード: ${code}\n${CODE_LIFETIME_MINUTES}分間有効です。心当たりがなければ、このメールは無視してください。`,
  en: `Your reset code: ${code}\nIt works for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
});

export const wordResetMail = (code: string | undefined, language: Language) => ({
  title: TITLE[language],
  body: (code ? withCode(code) : ASK_BY_PHONE)[language],
});
