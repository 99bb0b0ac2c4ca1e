import type { Posting } from '@single-shift/api-client';
import { paidMinutes, plannedPay } from '@single-shift/rules';
import {
  formatDuration,
  formatShiftTime,
  formatYen,
  formatYenChange,
  PAYSLIP_LABELS,
} from '@single-shift/words';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { CalendarIcon } from '../../ui/icons';
import { Divider, Row } from '../../ui/layout';
import { FigureRow, IconLine } from '../../ui/rows';
import { Text } from '../../ui/text';

const TEXT = {
  estimate: { ja: '見込み給与', en: 'Estimated earnings' },
  noBreak: { ja: '休憩なし', en: 'No break' },
  break: (length: string) => ({ ja: `休憩 ${length}`, en: `${length} break` }),
  hourly: (yen: string, length: string) => ({
    ja: `時給 ${yen} × ${length}`,
    en: `${yen} an hour × ${length}`,
  }),
  daily: (yen: string, length: string) => ({
    ja: `日給（${length}、時給換算 ${yen}）`,
    en: `Daily wage for ${length}, or ${yen} an hour`,
  }),
  sameDay: {
    ja: '日払いできます（本人確認が必要です）。',
    en: 'Same-day pay is available once your ID is verified.',
  },
  payday: {
    ja: '給料日にお支払いします（日払いの対象外）。',
    en: 'Paid on payday. Same-day pay is not available.',
  },
};

export function PayCard({ posting }: { posting: Posting }) {
  const { t, language } = useLanguage();
  const onTop = { ...plannedPay(posting), transportYen: posting.transportYen };
  const basis = posting.dailyWageYen === null ? TEXT.hourly : TEXT.daily;
  return (
    <Card>
      <Row wrap spread>
        <IconLine icon={CalendarIcon}>
          <Text size="large" bold>
            {formatShiftTime(posting, language)}
          </Text>
        </IconLine>
        <Text size="small" quiet>
          {t(
            posting.breakMinutes > 0
              ? TEXT.break(formatDuration(posting.breakMinutes, language))
              : TEXT.noBreak,
          )}
        </Text>
      </Row>
      <Divider />
      <FigureRow total label={t(TEXT.estimate)} value={formatYen(posting.estimatedYen)} />
      <Text size="small" quiet>
        {t(basis(formatYen(posting.hourlyYen), formatDuration(paidMinutes(posting), language)))}
      </Text>
      {(['nightYen', 'overtimeYen', 'transportYen'] as const)
        .filter((line) => onTop[line] > 0)
        .map((line) => (
          <FigureRow
            key={line}
            label={t(PAYSLIP_LABELS[line])}
            value={formatYenChange(onTop[line])}
          />
        ))}
      <Text size="small" quiet>
        {t(posting.dailyPayOk ? TEXT.sameDay : TEXT.payday)}
      </Text>
    </Card>
  );
}
