import type { Application } from '@single-shift/api-client';
import { takesClocking, takesDayNotices, timeOf } from '@single-shift/rules';
import { dotted } from '@single-shift/words';
import { useState } from 'react';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { CircleCheckIcon, ClockIcon, QrCodeIcon } from '../../ui/icons';
import { CLOCK, ClockSheet } from './clock-sheet';
import { LateSheet, RUNNING_LATE } from './late-sheet';

export function ClockedTimes({
  application: { clockedInAt, clockedOutAt },
}: {
  application: Application;
}) {
  const { t } = useLanguage();
  const times = dotted(
    clockedInAt &&
      t({ ja: `${timeOf(clockedInAt)} 出勤`, en: `Clocked in at ${timeOf(clockedInAt)}` }),
    clockedOutAt &&
      t({ ja: `${timeOf(clockedOutAt)} 退勤`, en: `Clocked out at ${timeOf(clockedOutAt)}` }),
  );
  return times ? <Callout tone="good" icon={CircleCheckIcon} text={times} /> : null;
}

/** What a worker can do about the day at this moment. */
export function dayStepsOf({ status, posting, clockedInAt, clockedOutAt }: Application, now: Date) {
  const isOpen = status === 'confirmed' && !clockedOutAt;
  const hasBegun = clockedInAt !== null || now >= new Date(posting.endsAt);
  const next = hasBegun ? ('out' as const) : ('in' as const);
  return {
    direction: isOpen && takesClocking(posting, now) ? next : undefined,
    mayBeLate: isOpen && !clockedInAt && takesDayNotices(posting, now),
  };
}

export function DayActions({
  application,
  direction,
  mayBeLate,
}: { application: Application } & ReturnType<typeof dayStepsOf>) {
  const { t } = useLanguage();
  const [sheet, setSheet] = useState<'in' | 'out' | 'late'>();
  const close = () => setSheet(undefined);
  return (
    <>
      {direction && (
        <Button icon={QrCodeIcon} label={t(CLOCK[direction])} onPress={() => setSheet(direction)} />
      )}
      {mayBeLate && (
        <Button
          kind={direction ? 'link' : 'primary'}
          icon={ClockIcon}
          label={t(RUNNING_LATE)}
          onPress={() => setSheet('late')}
        />
      )}
      {sheet === 'late' && <LateSheet application={application} onClose={close} />}
      {sheet && sheet !== 'late' && (
        <ClockSheet applicationId={application.id} direction={sheet} onClose={close} />
      )}
    </>
  );
}
