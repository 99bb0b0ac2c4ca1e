import type { Exchange } from '@single-shift/api-client';
import { dotted, EXCHANGE_STATUS_LABELS, formatInstant } from '@single-shift/words';
import { useState } from 'react';
import { copyText } from '../../device/clipboard';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CheckIcon, CopyIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { giftCard } from './text';

const TONES = { pending: 'notice', fulfilled: 'good', failed: 'plain' } as const;

const TEXT = {
  copy: { ja: 'コードをコピー', en: 'Copy code' },
  copied: { ja: 'コピーしました', en: 'Copied' },
};

export function ExchangeCard({ exchange }: { exchange: Exchange }) {
  const { t, language } = useLanguage();
  const { status, code, faceYen, createdAt, failureReason } = exchange;
  const [copied, setCopied] = useState<string>();
  const isCopied = copied === code;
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
          <Button
            kind="secondary"
            icon={isCopied ? CheckIcon : CopyIcon}
            label={t(isCopied ? TEXT.copied : TEXT.copy)}
            onPress={async () => (await copyText(code)) && setCopied(code)}
          />
        </>
      ) : null}
    </Card>
  );
}
