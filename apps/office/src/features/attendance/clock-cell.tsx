import { Group } from '@mantine/core';
import type { StaffApplication } from '@single-shift/api-client';
import { fields, fullName, instantNear, takesClocking, timeOf } from '@single-shift/rules';
import { z } from 'zod';
import { clockByHand } from '../../data/attendance.ts';
import { useNow } from '../../data/clock.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FormDialog } from '../../ui/form-dialog.tsx';
import { NumberField } from '../../ui/inputs.tsx';
import { Tag } from '../../ui/tag.tsx';

const TEXT = {
  in: { ja: '出勤を記録', en: 'Clock in' },
  out: { ja: '退勤を記録', en: 'Clock out' },
  absent: { ja: '未打刻', en: 'Not in' },
};

const stampForm = z.object({ at: fields.blankable(fields.timeOfDay) });

/** What the clock says of a booking, and the way to stamp it by hand. */
export function ClockCell({
  application,
  mayRecord,
}: {
  application: StaffApplication;
  mayRecord: boolean;
}) {
  const { t } = useLanguage();
  const now = useNow();
  const { id, status, posting, worker, clockedInAt, clockedOutAt } = application;
  const direction = clockedInAt ? 'out' : 'in';
  const isOpen = status === 'confirmed' && !clockedOutAt && takesClocking(posting, now);
  const times = [clockedInAt, clockedOutAt].map((time) => (time ? timeOf(time) : '')).join('–');
  const planned = direction === 'in' ? posting.startsAt : posting.endsAt;
  return (
    <Group gap={6} wrap="nowrap">
      {(clockedInAt || clockedOutAt) && <Tag tone={clockedOutAt ? 'plain' : 'good'}>{times}</Tag>}
      {isOpen && !clockedInAt && <Tag tone="notice">{t(TEXT.absent)}</Tag>}
      {isOpen && mayRecord && (
        <FormDialog
          label={t(TEXT[direction])}
          title={fullName(worker)}
          schema={stampForm}
          defaults={{}}
          send={({ at }) =>
            clockByHand(id, { direction, at: at ? instantNear(planned, at) : null })
          }
        >
          <NumberField
            name="at"
            placeholder={timeOf(now)}
            description={t({ ja: '空欄なら現在の時刻です。', en: 'Blank means now.' })}
          />
        </FormDialog>
      )}
    </Group>
  );
}
