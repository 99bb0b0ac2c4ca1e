import type { PayoutStatus, PayStatus } from '@single-shift/rules';
import type { Tone } from '../../ui/theme';

export const STATUS_TONES: Record<PayStatus | PayoutStatus, Tone> = {
  ready: 'good',
  on_payday: 'info',
  requested: 'notice',
  processing: 'notice',
  paid: 'plain',
  failed: 'bad',
};
