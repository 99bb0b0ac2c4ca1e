import type { PointRefusal } from '@single-shift/rules';
import type { Bilingual } from './bilingual.ts';

export function wordPointRefusal(refusal: PointRefusal): Bilingual {
  switch (refusal.code) {
    case 'not_enough_points':
      return {
        ja: `ポイントが足りません（残高${refusal.balance}）。`,
        en: `Not enough points: the balance is ${refusal.balance}.`,
      };
    case 'points_off':
      return { ja: 'ポイントは現在お休み中です。', en: 'The agency has paused points.' };
    case 'video_not_watched':
      return {
        ja: 'ポイントは、動画を最初から最後まで見ると付きます。',
        en: 'Points come only for watching from the start to the end.',
      };
    case 'not_todays_quiz':
      return { ja: 'これは今日のクイズではありません。', en: "This is not today's quiz." };
    case 'quiz_answered':
      return { ja: 'このクイズには回答済みです。', en: 'You have had your try at this quiz.' };
    case 'quiz_in_use':
      return {
        ja: '回答した人がいるため、このクイズは変更できません。',
        en: 'This quiz has been answered, and can no longer change.',
      };
    case 'exchange_settled':
      return { ja: 'この交換は処理済みです。', en: 'This exchange has already been settled.' };
    case 'code_already_given':
      return {
        ja: 'このギフトコードは、すでに別の交換で渡しています。',
        en: 'This gift code has already been given out in another exchange.',
      };
  }
}
