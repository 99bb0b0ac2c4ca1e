export {
  approvedYenOf,
  ENTRY_KINDS,
  isSamePay,
  LINE_TOTALS,
  nameOnRecord,
  NO_PAY,
  payLinesSchema,
  postDifference,
  postedPay,
} from './entries.ts';
export { forgetEntries } from './forget.ts';
