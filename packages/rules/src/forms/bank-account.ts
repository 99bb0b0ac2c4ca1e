import { z } from 'zod';
import {
  ACCOUNT_TYPES,
  fromJapanPost,
  HOLDER_NAME_BYTES,
  JAPAN_POST_CODE,
  toBankName,
} from '../bank.ts';
import { normaliseCode, normaliseKana } from '../typed-text.ts';
import { blankable, textThat, typed } from './fields.ts';
import { failing, type InputProblem } from './input-error.ts';

export const digits = (minimum: number, maximum = minimum) =>
  typed(
    normaliseCode,
    textThat((text) => new RegExp(`^\\d{${minimum},${maximum}}$`).test(text), {
      code: 'not_digits',
      minimum,
      maximum,
    }),
  );

export const bankCode = digits(4);

export const bankName = (bytes: number) =>
  typed(
    normaliseKana,
    textThat((name) => toBankName(name) !== null, { code: 'not_bank_name' }, 100).refine(
      (name) => (toBankName(name)?.length ?? 0) <= bytes,
      failing({ code: 'bank_name_too_long', maximum: bytes }),
    ),
  );

const accountFields = z.object({
  bankCode,
  branchCode: blankable(digits(3)),
  type: blankable(z.enum(ACCOUNT_TYPES)),
  symbol: blankable(
    typed(
      normaliseCode,
      textThat((text) => /^[01]\d{3}0$/.test(text), { code: 'not_japan_post_symbol' }),
    ),
  ).describe('Japan Post only, in place of `branchCode` and `type`. `number` is then its own.'),
  number: digits(1, 8),
  holderKana: bankName(HOLDER_NAME_BYTES),
  password: z.string().max(128).optional().describe('Needed to change a saved account.'),
});

function locate(
  { symbol, branchCode, type, number, ...account }: z.output<typeof accountFields>,
  context: z.RefinementCtx,
) {
  const refuse = (field: string, problem: InputProblem) => {
    context.addIssue(failing(problem, field));
    return z.NEVER;
  };
  if (symbol) {
    if (account.bankCode !== JAPAN_POST_CODE) return refuse('symbol', { code: 'invalid' });
    const located = fromJapanPost(symbol, number);
    return located
      ? { ...account, ...located }
      : refuse('number', { code: 'not_japan_post_number' });
  }
  if (!branchCode) {
    // Japan Post can be given either way, and a form shows only one.
    if (account.bankCode === JAPAN_POST_CODE) refuse('symbol', { code: 'required' });
    return refuse('branchCode', { code: 'required' });
  }
  if (!type) return refuse('type', { code: 'required' });
  if (number.length > 7) return refuse('number', { code: 'not_digits', minimum: 1, maximum: 7 });
  return { ...account, branchCode, type, number: number.padStart(7, '0') };
}

export const bankAccountForm = accountFields.transform(locate);
export type BankAccountInput = z.output<typeof bankAccountForm>;
