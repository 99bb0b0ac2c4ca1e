import type { PayoutOutcome, Providers, Transfer } from '../../src/platform/providers.ts';

/** A failure that the simulation brought about. Any other error is a finding. */
export class Outage extends Error {}

export const HEALTH = ['up', 'down', 'losing replies'] as const;

export const outcomeOf = (status): PayoutOutcome =>
  status === 'paid' ? { status } : { status, reason: '口座がありません' };

/** The providers, in memory. Each can be down, or do its work and then lose the reply. */
export function createOutside() {
  const health = { mail: 'up', push: 'up', files: 'up', bank: 'up' };
  const files = new Map<string, Uint8Array>();
  /** The bank's books. A transfer has no `status` until the bank decides it. */
  const transfers = new Map<string, Partial<Transfer> & { status?: string }>();
  const answers: { payoutId: string; status: string }[] = [];

  async function through(provider, work = (): unknown => undefined) {
    const result = health[provider] === 'down' ? undefined : await work();
    if (health[provider] === 'up') return result;
    outside.failures++;
    throw new Outage(provider);
  }

  const providers: Providers = {
    mailer: { reachesAddressee: true, send: () => through('mail') },
    notifier: { send: () => through('push') },
    pushService: null,
    files: {
      put: async (id, bytes) => void files.set(id, bytes),
      get: async (id) => files.get(id),
      delete: (id) => through('files', () => void files.delete(id)),
    },
    payouts: {
      name: 'bank',
      takesAfterMs: 15_000,
      send: (transfer) =>
        through('bank', () => {
          if (!transfers.has(transfer.payoutId)) transfers.set(transfer.payoutId, transfer);
        }),
      stop: (payoutId) =>
        through('bank', () => {
          const moneyMoved = transfers.get(payoutId)?.status === 'paid';
          if (!moneyMoved) transfers.set(payoutId, { payoutId, status: 'stopped' });
          return { moneyMoved };
        }),
      async reportResults(record) {
        await through('bank', async () => {
          for (const { payoutId, status } of answers) await record(payoutId, outcomeOf(status));
        });
        answers.length = 0;
      },
    },
  };
  const outside = { providers, health, files, transfers, answers, failures: 0 };
  return outside;
}
