export {
  approvedYenOf,
  ENTRY_KINDS,
  isSamePay,
  LINE_TOTALS,
  NO_PAY,
  payLinesSchema,
  postDifference,
  postedPay,
} from './entries.ts';
