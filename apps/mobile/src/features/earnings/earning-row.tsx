import type { Earning } from '@single-shift/api-client';
import {
  dotted,
  formatDay,
  formatDuration,
  formatYen,
  PAY_STATUS_LABELS,
} from '@single-shift/words';
import { router } from 'expo-router';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { STATUS_TONES } from './status-tones';

export function EarningRow({ earning }: { earning: Earning }) {
  const { t, language } = useLanguage();
  const { shift, workDate, workedMinutes, payStatus } = earning;
  return (
    <Card onPress={() => router.push(`/earnings/${earning.applicationId}`)}>
      <Row>
        <Column gap="none" fill>
          <Text bold>{shift.title}</Text>
          <Text size="small" quiet>
            {dotted(
              formatDay(workDate, language),
              workedMinutes !== null && formatDuration(workedMinutes, language),
              shift.venueName,
            )}
          </Text>
        </Column>
        <Column gap="xs" style={{ alignItems: 'flex-end' }}>
          <Text size="large" bold>
            {formatYen(earning.approvedYen)}
          </Text>
          <Tag tone={STATUS_TONES[payStatus]} label={t(PAY_STATUS_LABELS[payStatus])} />
        </Column>
      </Row>
    </Card>
  );
}
