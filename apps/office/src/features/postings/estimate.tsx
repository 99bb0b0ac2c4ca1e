import {
  estimatedYen,
  paidMinutes,
  plannedPay,
  postingForm,
  refusalOfMinors,
} from '@single-shift/rules';
import {
  describeRefusal,
  dotted,
  formatDuration,
  formatYen,
  formatYenChange,
  PAYSLIP_LABELS,
} from '@single-shift/words';
import { useWatch } from 'react-hook-form';
import { useLanguage } from '../../i18n/language.ts';
import { Callout } from '../../ui/tag.tsx';

/** Stands in for the fields that have no bearing on pay, so that it shows before they are filled. */
const REST = {
  venueId: '00000000-0000-0000-0000-000000000000',
  title: '-',
  category: 'other',
  slots: 1,
  date: '2030-01-01',
};

const estimate = (yen: string, length: string) => ({
  ja: `1名あたりの見込み給与 ${yen}（実働${length}）`,
  en: `Estimated pay ${yen} each, for ${length}`,
});

const NO_MINORS = { ja: '18歳未満は応募できません。', en: 'No under-18s can apply. ' };

export function Estimate() {
  const { t, language } = useLanguage();
  const { startTime, endTime, breakMinutes, hourlyYen, dailyWageYen, adultsOnly } =
    useWatch<Record<string, unknown>>();
  const posting = postingForm.safeParse({
    ...REST,
    startTime,
    endTime,
    breakMinutes,
    hourlyYen,
    dailyWageYen,
    adultsOnly,
  }).data;
  if (!posting) return null;

  const pay = plannedPay(posting);
  const premiums = (['nightYen', 'overtimeYen'] as const).map(
    (line) => pay[line] > 0 && `${t(PAYSLIP_LABELS[line])} ${formatYenChange(pay[line])}`,
  );
  const shutOut = refusalOfMinors(posting);
  return (
    <>
      <Callout tone="info">
        {dotted(
          t(
            estimate(
              formatYen(estimatedYen(posting)),
              formatDuration(paidMinutes(posting), language),
            ),
          ),
          ...premiums,
        )}
      </Callout>
      {shutOut && (
        <Callout tone="notice">{t(NO_MINORS) + describeRefusal(shutOut, language)}</Callout>
      )}
    </>
  );
}
