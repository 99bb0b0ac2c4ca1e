import type { Earning } from '@single-shift/api-client';
import { PAY_LINES, timeOf } from '@single-shift/rules';
import {
  dotted,
  ENTRY_KIND_LABELS,
  fieldName,
  formatDay,
  formatDuration,
  formatHours,
  formatInstant,
  formatYen,
  formatYenChange,
  PAY_STATUS_LABELS,
  PAYSLIP_LABELS,
} from '@single-shift/words';
import { useLocalSearchParams } from 'expo-router';
import { ConditionsLink, MessagesLink } from '../../components/booking-links';
import { CardHeading } from '../../components/card-heading';
import { FeedbackCard } from '../../components/feedback-card';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { useEarning } from '../../data/pay';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { Column, Divider } from '../../ui/layout';
import { FigureRow } from '../../ui/rows';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Dispute } from './dispute';
import { STATUS_TONES } from './status-tones';

const TEXT = {
  title: { ja: '給与明細', en: 'Payslip' },
  expectedTax: { ja: '源泉所得税（見込み）', en: 'Income tax (expected)' },
  taxToCome: {
    ja: '未払い分の税額は、支払いのときに給与担当が計算します。',
    en: 'Payroll works out the tax on what is unpaid when it is paid.',
  },
  payday: (day: string) => ({
    ja: `未払い分の給料日は${day}です。`,
    en: `What is unpaid is due on ${day}.`,
  }),
  overpaid: (yen: string) => ({
    ja: `${yen}を多くお支払いしています。あなたの同意なく、給与から差し引くことはありません。`,
    en: `You were overpaid by ${yen}. Nothing is taken from your pay without your consent.`,
  }),
};

const OCCASIONAL: string[] = ['extraYen', 'compensationYen'];

interface Props {
  earning: Earning;
}

function Hours({
  earning: { shift, workDate, checkIn, checkOut, breakMinutes, workedMinutes },
}: Props) {
  const { t, language } = useLanguage();
  const rate = shift.dailyWageYen === null ? 'hourlyYen' : 'dailyWageYen';
  return (
    <Card>
      <CardHeading
        category={shift.category}
        title={shift.title}
        subtitle={dotted(shift.venueName, shift.employerName)}
      />
      <Text size="large" bold>
        {dotted(
          formatDay(workDate, language),
          checkIn &&
            checkOut &&
            formatHours({ startTime: timeOf(checkIn), endTime: timeOf(checkOut) }, language),
        )}
      </Text>
      {checkIn && (
        <FigureRow
          label={fieldName('breakMinutes', language)}
          value={formatDuration(breakMinutes ?? 0, language)}
        />
      )}
      <FigureRow
        label={t(COMMON.timeWorked)}
        value={formatDuration(workedMinutes ?? 0, language)}
      />
      <FigureRow
        label={fieldName(rate, language)}
        value={formatYen(shift.dailyWageYen ?? shift.hourlyYen)}
      />
    </Card>
  );
}

function Lines({ earning }: Props) {
  const { t, language } = useLanguage();
  const { approvedYen, expectedTaxYen, nightMinutes, overtimeMinutes } = earning;
  const taxYen = earning.withheldYen + (expectedTaxYen ?? 0);
  const minutesOf: Partial<Record<string, number | null>> = {
    nightYen: nightMinutes,
    overtimeYen: overtimeMinutes,
  };
  return (
    <Card>
      {PAY_LINES.filter(
        (line) => earning[line] !== 0 || (earning.checkIn && !OCCASIONAL.includes(line)),
      ).map((line) => (
        <FigureRow
          key={line}
          label={dotted(
            t(PAYSLIP_LABELS[line]),
            Boolean(minutesOf[line]) && formatDuration(minutesOf[line] ?? 0, language),
          )}
          value={formatYen(earning[line])}
        />
      ))}
      <Divider />
      <FigureRow label={t(PAYSLIP_LABELS.amountYen)} value={formatYen(approvedYen)} />
      <FigureRow
        label={t(earning.unpaidYen > 0 ? TEXT.expectedTax : PAYSLIP_LABELS.taxYen)}
        value={formatYen(-taxYen)}
      />
      <FigureRow total label={t(PAYSLIP_LABELS.netYen)} value={formatYen(approvedYen - taxYen)} />
    </Card>
  );
}

function History({ earning: { entries } }: Props) {
  const { t, language } = useLanguage();
  return (
    <Card>
      {entries.map(({ kind, amountYen, reason, createdAt }) => (
        <Column key={kind + createdAt} gap="none">
          <FigureRow label={t(ENTRY_KIND_LABELS[kind])} value={formatYenChange(amountYen)} />
          <Text size="small" quiet>
            {dotted(formatInstant(createdAt, language), reason)}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

export function PayslipScreen() {
  const { t, language } = useLanguage();
  const query = useEarning(useLocalSearchParams<{ id: string }>().id);
  const status = query.data?.payStatus;
  return (
    <Screen
      title={t(TEXT.title)}
      source={query}
      actions={status && <Tag tone={STATUS_TONES[status]} label={t(PAY_STATUS_LABELS[status])} />}
    >
      <QueryView query={query}>
        {(earning) => (
          <>
            <Hours earning={earning} />
            <Lines earning={earning} />
            {earning.expectedTaxYen === null && <Callout tone="notice" text={t(TEXT.taxToCome)} />}
            {earning.awaitingConsentYen > 0 && (
              <Callout
                tone="notice"
                text={t(TEXT.overpaid(formatYen(earning.awaitingConsentYen)))}
              />
            )}
            {earning.payday && (
              <Callout text={t(TEXT.payday(formatDay(earning.payday, language)))} />
            )}
            <History earning={earning} />
            <Card>
              <Dispute earning={earning} />
              <MessagesLink applicationId={earning.applicationId} />
              <ConditionsLink applicationId={earning.applicationId} />
            </Card>
            <FeedbackCard
              applicationId={earning.applicationId}
              isWorked={earning.checkIn !== null}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
