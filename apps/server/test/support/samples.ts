import { randomUUID } from 'node:crypto';
import path from 'node:path';

// Valid, invented input. A test overrides only what it is about.

export const PASSWORD = 'correct horse';

export const uniqueEmail = () => `${randomUUID()}@example.com`;

export const PROFILE = {
  familyName: '佐藤',
  givenName: '花子',
  kana: 'サトウ ハナコ',
  birthDate: '1995-05-20',
  phone: '09000001234',
  studentType: 'none' as const,
  experienceTags: [],
  workStatus: 'unrestricted' as const,
};

export const VENUE = {
  name: 'ホテル白波',
  employerName: '株式会社白波ホテルズ',
  prefecture: '13',
  area: '表参道',
  address: '東京都港区北青山3-20-1',
  lat: 35.6664,
  lng: 139.7112,
  nearestStation: '表参道駅',
};

/** All but the venue and the date. */
export const POSTING = {
  title: '披露宴サービススタッフ',
  category: 'bridal' as const,
  startTime: '10:00',
  endTime: '15:00',
  breakMinutes: 0,
  hourlyYen: 1400,
  slots: 3,
  noExperienceOk: true,
  dailyPayOk: true,
  duties: ['料理とドリンクの配膳'],
  dressCode: '黒の革靴',
  meetingPoint: 'B1 従業員入口',
  whatToBring: ['黒の靴下'],
  dayContact: '木村 090-0000-2001',
};

export const BANK_ACCOUNT = {
  bankCode: '0005',
  branchCode: '001',
  type: 'ordinary' as const,
  number: '7654321',
  holderKana: 'サトウ ハナコ',
};

/** An invented ID. */
export const PHOTO_FILE = path.join(import.meta.dirname, '../../src/demo/sample-id/front.png');

/** All but the start. */
export const TRAINING = {
  category: 'bridal' as const,
  prefecture: '13',
  place: '東京研修室',
  capacity: 2,
};

export const VIDEO_FILE = path.join(import.meta.dirname, 'videos/four-seconds.mp4');

/** All but the date. */
export const QUIZ = {
  question: '新郎新婦の席の呼び名は？',
  choices: ['末席', '高砂', '受付'],
  answerIndex: 1,
  points: 10,
  explanation: '能にちなんだ呼び名です。',
};
