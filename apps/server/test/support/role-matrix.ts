export const CALLERS = ['visitor', 'worker', 'coordinator', 'payroll', 'admin'] as const;

const ANYONE = CALLERS;
const WORKER = ['worker'];
const ALL_STAFF = ['coordinator', 'payroll', 'admin'];
const COORDINATOR = ['coordinator', 'admin'];
const PAYROLL = ['payroll', 'admin'];
const ADMIN = ['admin'];

/**
 * Who should get in where, kept apart from what the routes declare. The first line
 * that matches decides, so most new routes are covered by the last three.
 */
const MATRIX: [RegExp, readonly string[]][] = [
  [/^GET \/($|openapi\.json$|(docs|app|office|health|ready|\.well-known)(\/|$))/, ANYONE],
  [/^GET \/(agency|calendar\/:token\/shifts\.ics|videos\/:id\/file\.mp4)$/, ANYONE],
  [/^POST \/auth\/(signup|signin|reset-request|reset)$/, ANYONE],
  [/^POST \/staff\/auth\/(signin|authenticator|authenticator\/confirm)$/, ANYONE],

  [/ \/staff\/(accounts|agency|audit|reports|failed-jobs)\b/, ADMIN],
  [/ \/staff\/(auth\/reset-codes|workers\/:id\/signout)$/, ADMIN],
  [/^(PUT|DELETE) \/staff\/rates\b/, ADMIN],
  [/ \/staff\/(payouts\/:id|months|originator|bank-files)\b/, PAYROLL],
  [/ \/staff\/workers\/:id\/(cash-payments|ledger-sex)$/, PAYROLL],
  [/ \/staff\/(identity|posting-templates|postings\/import)\b/, COORDINATOR],
  [/^POST \/staff\/auth\/(password|signout)$/, ALL_STAFF],

  [/^GET \/staff\//, ALL_STAFF],
  [/ \/staff\//, COORDINATOR],
  [/./, WORKER],
];

export const expectedCallers = (route: string) =>
  MATRIX.find(([pattern]) => pattern.test(route))?.[1] ?? [];
