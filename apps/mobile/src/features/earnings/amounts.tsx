import type { Payout } from '@single-shift/api-client';
import { formatYen, PAYSLIP_LABELS } from '@single-shift/words';
import { useLanguage } from '../../i18n/language';
import { Divider } from '../../ui/layout';
import { FigureRow } from '../../ui/rows';

/** From what was earned to what arrives. */
export function Amounts({
  amountYen,
  taxYen,
  feeYen,
  netYen,
}: Pick<Payout, 'amountYen' | 'taxYen' | 'feeYen' | 'netYen'>) {
  const { t } = useLanguage();
  return (
    <>
      <FigureRow label={t(PAYSLIP_LABELS.amountYen)} value={formatYen(amountYen)} />
      <FigureRow label={t(PAYSLIP_LABELS.taxYen)} value={formatYen(-taxYen)} />
      <FigureRow label={t(PAYSLIP_LABELS.feeYen)} value={formatYen(-feeYen)} />
      <Divider />
      <FigureRow total label={t(PAYSLIP_LABELS.netYen)} value={formatYen(netYen)} />
    </>
  );
}
