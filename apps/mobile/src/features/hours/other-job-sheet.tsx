import { addDays, type Day } from '@single-shift/rules';
import { formatDay } from '@single-shift/words';
import { useState } from 'react';
import { WriteButton } from '../../components/write-button';
import { useDeclareOtherJob } from '../../data/schedule';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { CheckRow } from '../../ui/check-row';
import { OneOf } from '../../ui/choices';
import { Sheet } from '../../ui/sheet';

/** Up to 16, the length of a night shift in a care home. */
const HOURS = Array.from({ length: 17 }, (_, hours) => hours);
const QUARTERS = [0, 15, 30, 45];
const REPEAT_WEEKS = 8;

const TEXT = {
  title: (day: string) => ({ ja: `${day}のほかの仕事`, en: `Other jobs on ${day}` }),
  hours: { ja: '時間（休憩を除く）', en: 'Hours, without breaks' },
  minutes: { ja: '分', en: 'Minutes' },
  repeat: {
    ja: `${REPEAT_WEEKS}週間、毎週同じ`,
    en: `The same each week for ${REPEAT_WEEKS} weeks`,
  },
};

export function OtherJobSheet({
  day,
  minutes: saved,
  onClose,
}: {
  day: Day;
  minutes: number;
  onClose: () => void;
}) {
  const { t, language } = useLanguage();
  const declare = useDeclareOtherJob();
  const [hours, setHours] = useState(Math.floor(saved / 60));
  const [minutes, setMinutes] = useState(saved % 60);
  const [repeats, setRepeats] = useState(false);

  function save(): void {
    const dates = Array.from({ length: repeats ? REPEAT_WEEKS : 1 }, (_, week) =>
      addDays(day, 7 * week),
    );
    declare.mutate({ dates, minutes: hours * 60 + minutes }, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={t(TEXT.title(formatDay(day, language)))}
      onClose={onClose}
      footer={<WriteButton label={t(COMMON.save)} write={declare} onPress={save} />}
    >
      <OneOf
        label={t(TEXT.hours)}
        options={HOURS}
        labelOf={String}
        value={hours}
        onChange={setHours}
      />
      <OneOf
        label={t(TEXT.minutes)}
        options={QUARTERS}
        labelOf={String}
        value={minutes}
        onChange={setMinutes}
      />
      <CheckRow label={t(TEXT.repeat)} checked={repeats} onChange={setRepeats} />
    </Sheet>
  );
}
