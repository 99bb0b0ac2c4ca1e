import type { Exchange } from '@single-shift/api-client';
import { dotted, EXCHANGE_STATUS_LABELS, formatInstant } from '@single-shift/words';
import { CopyButton } from '../../components/copy-button';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { giftCard } from './text';

const TONES = { pending: 'notice', fulfilled: 'good', failed: 'plain' } as const;

const COPY_CODE = { ja: 'コードをコピー', en: 'Copy code' };

export function ExchangeCard({ exchange }: { exchange: Exchange }) {
  const { t, language } = useLanguage();
  const { status, code, faceYen, createdAt, failureReason } = exchange;
  return (
    <Card>
      <Row spread wrap>
        <Text bold>{t(giftCard(faceYen))}</Text>
        <Tag tone={TONES[status]} label={t(EXCHANGE_STATUS_LABELS[status])} />
      </Row>
      <Text size="small" quiet>
        {dotted(formatInstant(createdAt, language), failureReason)}
      </Text>
      {code ? (
        <>
          <Text size="title" selectable>
            {code}
          </Text>
          <CopyButton text={code} label={COPY_CODE} />
        </>
      ) : null}
    </Card>
  );
}
