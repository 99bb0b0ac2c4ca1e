import { type FreeTime, hasWeeklyHours } from '@single-shift/rules';
import { useState } from 'react';
import { LeaveGuard } from '../../components/leave-guard';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useFreeTime, useSaveFreeTime } from '../../data/free-time';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Text } from '../../ui/text';
import { BusyBlocks } from './busy-blocks';
import { WeekGrid } from './week-grid';

const TEXT = {
  how: {
    ja: '毎週空いている時間をタップしてください。曜日をタップすると、1時間ずつ選べます。',
    en: 'Tap the times when you are free each week. Tap a day to choose it hour by hour.',
  },
  unmarked: {
    ja: '何も選ばない間は、いつでも空いているものとします。',
    en: 'While nothing is marked, any time counts as free.',
  },
  marked: {
    ja: 'この時間に収まるシフトを、ホームで先におすすめします。',
    en: 'Home suggests the shifts that fit these times first.',
  },
};

export function FreeTimeScreen() {
  const { t } = useLanguage();
  const [query, save] = [useFreeTime(), useSaveFreeTime()];
  const [draft, setDraft] = useState<FreeTime>();

  // What was changed while the request was under way stays unsaved.
  const send = (sent: FreeTime) =>
    save.mutate(sent, {
      onSuccess: () => setDraft((latest) => (latest === sent ? undefined : latest)),
    });
  const shown = draft ?? query.data;
  const footer = shown && (
    <>
      {save.isSuccess && !draft && <Callout tone="good" text={t(COMMON.saved)} />}
      <WriteButton label={t(COMMON.save)} write={save} onPress={() => send(shown)} />
    </>
  );
  return (
    <Screen title={t(COMMON.freeTime)} footer={footer}>
      <QueryView query={{ ...query, data: shown }}>
        {(freeTime) => (
          <>
            <Text quiet>{t(TEXT.how)}</Text>
            <WeekGrid
              weeklyHours={freeTime.weeklyHours}
              onChange={(weeklyHours) => setDraft({ ...freeTime, weeklyHours })}
            />
            <Text size="small" quiet>
              {t(hasWeeklyHours(freeTime) ? TEXT.marked : TEXT.unmarked)}
            </Text>
            <BusyBlocks
              blocks={freeTime.busyBlocks}
              onChange={(busyBlocks) => setDraft({ ...freeTime, busyBlocks })}
            />
          </>
        )}
      </QueryView>
      <LeaveGuard hasUnsaved={draft !== undefined} />
    </Screen>
  );
}
