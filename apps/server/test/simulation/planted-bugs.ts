/** Slips that a change could make. Each is put into the real source as Node reads it, never on disk. */
export const PLANTED_BUGS = [
  {
    name: 'pay is rounded down',
    file: 'rules/src/approved-pay.ts',
    right: 'Math.ceil(',
    wrong: 'Math.floor(',
    caughtAs: 'The data differs from the model',
  },
  {
    name: 'a worker cannot cancel at exactly 24 hours',
    file: 'rules/src/application-status.ts',
    right: 'now <= cancellableUntil(',
    wrong: 'now < cancellableUntil(',
    caughtAs: 'The product says too_late_to_cancel, the model ok',
  },
  {
    name: 'tax of a failed payout counts as withheld',
    file: 'pay/tax/lines.ts',
    right: ".where('status', '<>', 'failed')",
    wrong: '',
    caughtAs: 'model:   payout',
  },
  {
    name: 'the waitlist serves its newest first',
    file: 'waitlist/offer.ts',
    right: ".orderBy('sequence')",
    wrong: ".orderBy('sequence', 'desc')",
    caughtAs: 'the model',
  },
  {
    name: 'a transfer is not sent again after a time-out',
    file: 'payouts/provider.ts',
    right: 'await provider.send({',
    wrong: 'await ((transfer) => provider.send(transfer).catch(() => {}))({',
    caughtAs: `"send transfer" hid a provider's failure`,
  },
];
