export const COMMON = {
  save: { ja: '保存する', en: 'Save' },
  saved: { ja: '保存しました', en: 'Saved' },
  close: { ja: '閉じる', en: 'Close' },
  retry: { ja: 'もう一度試す', en: 'Try again' },
  edit: { ja: '編集', en: 'Edit' },
  upcoming: { ja: 'これから', en: 'Upcoming' },
  past: { ja: '過去', en: 'Past' },
  minutes: { ja: '分', en: 'min' },
  openHours: { ja: '勤怠を開く', en: 'Open hours' },
  status: { ja: '状態', en: 'Status' },
  actions: { ja: '操作', en: 'Actions' },
  when: { ja: '日時', en: 'When' },
  day: { ja: '日付', en: 'Day' },
  onePerLine: { ja: '1行に1つ', en: 'One on each line' },
  phone: { ja: '電話', en: 'Phone' },
  optionalReason: {
    ja: '理由（任意。ワーカーに表示されます）',
    en: 'Reason (optional, shown to the worker)',
  },
  worker: { ja: 'ワーカー', en: 'Worker' },
  shift: { ja: 'シフト', en: 'Shift' },
  pay: { ja: '給与', en: 'Pay' },
  bankAccount: { ja: '振込先の口座', en: 'Bank account' },
  reasonForWorker: { ja: '理由（ワーカーに表示されます）', en: 'Reason (shown to the worker)' },
  unreachable: {
    ja: 'サーバーに接続できません。もう一度お試しください。',
    en: 'The server could not be reached. Try again.',
  },
};

export const PAGES = {
  today: { ja: '今日', en: 'Today' },
  postings: { ja: '求人', en: 'Postings' },
  applicants: { ja: '応募', en: 'Applicants' },
  attendance: { ja: '勤怠', en: 'Attendance' },
  payouts: { ja: '支払', en: 'Payouts' },
  identity: { ja: '本人確認', en: 'ID review' },
  workers: { ja: 'ワーカー', en: 'Workers' },
  venues: { ja: '会場', en: 'Venues' },
  training: { ja: '研修', en: 'Training' },
  points: { ja: 'ポイント', en: 'Points' },
  promotions: { ja: 'お知らせ配信', en: 'Promotions' },
  law: { ja: '法令', en: 'Compliance' },
  reports: { ja: '相談', en: 'Private reports' },
  mail: { ja: 'メール', en: 'Mail' },
  staff: { ja: 'スタッフ', en: 'Staff' },
  audit: { ja: '操作履歴', en: 'Audit log' },
  settings: { ja: '設定', en: 'Settings' },
};

/** The server stops counting at 100. */
export const formatCount = (count: number): string => (count > 99 ? '99+' : String(count));
