import type { Fault, Language } from '@single-shift/rules';
import type { Bilingual } from './bilingual.ts';

function wording(fault: Fault): Bilingual {
  switch (fault.code) {
    case 'invalid_input':
      return { ja: '入力内容を確認してください。', en: 'Check what you entered.' };
    case 'import_refused':
      return {
        ja: `エラーが${fault.errorCount}件あるため、1件も取り込んでいません。`,
        en: `Nothing was imported, since the file has errors (${fault.errorCount}).`,
      };
    case 'malformed_request':
      return {
        ja: 'リクエストを読み取れません。正しいJSONを application/json で送ってください。',
        en: 'The request could not be read. Send valid JSON as application/json.',
      };
    case 'body_too_large': {
      const { limitKilobytes } = fault;
      const limit = limitKilobytes < 1024 ? `${limitKilobytes} kB` : `${limitKilobytes / 1024} MB`;
      return {
        ja: `送信内容が上限の${limit}を超えています。`,
        en: `What was sent is over the limit of ${limit}.`,
      };
    }
    case 'range_not_satisfiable':
      return { ja: '指定された範囲はファイルの外です。', en: 'That range lies outside the file.' };
    case 'unauthenticated':
      return { ja: 'もう一度ログインしてください。', en: 'Please sign in again.' };
    case 'invalid_credentials':
      return {
        ja: 'メールアドレスかパスワードが違います。',
        en: 'The email or the password is wrong.',
      };
    case 'code_required':
      return {
        ja: '認証アプリのコードか、リカバリーコードを入力してください。',
        en: 'Enter the code from your authenticator app, or a recovery code.',
      };
    case 'authenticator_required':
      return { ja: '先に認証アプリを設定してください。', en: 'Set up an authenticator app first.' };
    case 'forbidden':
      return { ja: 'この操作を行う権限がありません。', en: 'Your account may not do this.' };
    case 'cross_site_request':
      return {
        ja: 'ほかのサイトからの操作は受け付けられません。',
        en: 'Requests from other sites are refused.',
      };
    case 'not_found':
      return { ja: '見つかりませんでした。', en: 'This was not found.' };
    case 'too_many_attempts': {
      const minutes = Math.ceil(fault.retryAfterSeconds / 60);
      return {
        ja: `試行回数が多すぎます。${minutes}分後にもう一度お試しください。`,
        en: `Too many attempts. Try again in ${minutes} min.`,
      };
    }
    case 'request_in_progress':
      return {
        ja: '同じ操作を処理中です。少し待ってからお試しください。',
        en: 'The same request is still being handled. Try again in a moment.',
      };
    case 'idempotency_key_reused':
      return {
        ja: 'この Idempotency-Key は別のリクエストで使われています。',
        en: 'This Idempotency-Key was used for a different request.',
      };
    case 'unavailable':
      return {
        ja: 'ただいま一時的に利用できません。少し待ってからもう一度お試しください。',
        en: 'The service is briefly unavailable. Try again in a moment.',
      };
    case 'storage_full':
      return {
        ja: 'サーバーの空き容量が足りず、保存できませんでした。事務局に知らせるか、時間をおいてお試しください。',
        en: "The server's storage is full, so this was not saved. Tell the agency, or try again later.",
      };
    case 'server_error':
      return {
        ja: 'サーバーで問題が起きました。しばらくしてからお試しください。',
        en: 'Something went wrong on the server. Try again shortly.',
      };
  }
}

export const describeFault = (fault: Fault, language: Language): string => wording(fault)[language];
