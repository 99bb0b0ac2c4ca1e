import { SimpleGrid } from '@mantine/core';
import type { RosterLine } from '@single-shift/api-client';
import { attendanceForm, withTimesOfDay } from '@single-shift/rules';
import { dotted, formatYen, formatYenChange } from '@single-shift/words';
import { useWatch } from 'react-hook-form';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { CheckField, LongTextField, NumberField } from '../../ui/inputs.tsx';
import { Callout } from '../../ui/tag.tsx';
import { payFor } from './typed-hours.ts';

export function HoursFields({ line }: { line: RosterLine }) {
  const { t } = useLanguage();
  const { payslip } = line;
  // The pay shows before a reason has been typed.
  const times = withTimesOfDay(line.application.posting, attendanceForm).safeParse({
    ...useWatch(),
    reason: '-',
  }).data;
  const yen =
    times && payFor(line, { ...times, extraYen: times.extraYen ?? payslip?.extraYen ?? 0 });
  return (
    <>
      <SimpleGrid cols={3}>
        <NumberField name="checkIn" />
        <NumberField name="checkOut" />
        <NumberField name="breakMinutes" />
      </SimpleGrid>
      <CheckField name="sentHomeEarly" />
      <NumberField name="extraYen" leftSection="¥" />
      <LongTextField name="reason" label={t(COMMON.reasonForWorker)} />
      {yen !== undefined && (
        <Callout tone="info">
          {dotted(
            `${t(COMMON.pay)} ${formatYen(yen)}`,
            payslip && formatYenChange(yen - payslip.approvedYen),
          )}
        </Callout>
      )}
    </>
  );
}
