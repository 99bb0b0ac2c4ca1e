import type { Payout } from '@single-shift/api-client';
import {
  describeAccount,
  dotted,
  formatInstant,
  PAYOUT_HOLD_LABELS,
  PAYOUT_KIND_LABELS,
  PAYOUT_STATUS_LABELS,
} from '@single-shift/words';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Amounts } from './amounts';
import { STATUS_TONES } from './status-tones';

export function PayoutCard({ payout }: { payout: Payout }) {
  const { t, language } = useLanguage();
  const { status, account, failureReason } = payout;
  return (
    <Card>
      <Row spread>
        <Text bold>{formatInstant(payout.requestedAt, language)}</Text>
        <Tag tone={STATUS_TONES[status]} label={t(PAYOUT_STATUS_LABELS[status])} />
      </Row>
      <Text size="small" quiet>
        {dotted(t(PAYOUT_KIND_LABELS[payout.kind]), account && describeAccount(account, language))}
      </Text>
      {failureReason ? <Callout tone="bad" text={failureReason} /> : null}
      {payout.holds.map((hold) => (
        <Callout key={hold} tone="notice" text={t(PAYOUT_HOLD_LABELS[hold])} />
      ))}
      <Amounts {...payout} />
    </Card>
  );
}
