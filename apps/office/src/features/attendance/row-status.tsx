import { paidMinutes, recordedMinutes } from '@single-shift/rules';
import { formatDuration, formatYen, PAY_STATUS_LABELS } from '@single-shift/words';
import { BreachTags } from '../../components/breach-tags.tsx';
import { ApplicationTag, DayNoticeTag } from '../../components/status-tags.tsx';
import { useLanguage } from '../../i18n/language.ts';
import { TwoLines } from '../../ui/page.tsx';
import { Tag } from '../../ui/tag.tsx';
import type { SheetRow } from './use-roster-sheet.ts';

const TEXT = {
  asPlanned: { ja: '予定どおり', en: 'As planned' },
  longer: (length: string) => ({ ja: `${length}延長`, en: `${length} over` }),
  shorter: (length: string) => ({ ja: `${length}短縮`, en: `${length} short` }),
  overpaid: (yen: string) => ({ ja: `過払い ${yen}`, en: `${yen} overpaid` }),
};

export function RowStatus({ row: { line, awaitsApproval, approval } }: { row: SheetRow }) {
  const { t, language } = useLanguage();
  const { application, payslip } = line;
  if (!awaitsApproval) {
    const standing =
      payslip &&
      (payslip.unpaidYen < 0
        ? TEXT.overpaid(formatYen(-payslip.unpaidYen))
        : PAY_STATUS_LABELS[payslip.payStatus]);
    return (
      <TwoLines under={standing && t(standing)}>
        <ApplicationTag status={application.status} />
        <BreachTags breaches={line.breaches} />
      </TwoLines>
    );
  }
  if (application.dayNotice) return <DayNoticeTag notice={application.dayNotice} />;
  if (!approval) return null;

  const extra = recordedMinutes(approval) - paidMinutes(application.posting);
  if (extra === 0) return <Tag tone="good">{t(TEXT.asPlanned)}</Tag>;
  return (
    <Tag tone="notice">
      {t((extra > 0 ? TEXT.longer : TEXT.shorter)(formatDuration(Math.abs(extra), language)))}
    </Tag>
  );
}
