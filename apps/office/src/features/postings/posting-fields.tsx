import { Group, SimpleGrid } from '@mantine/core';
import type { StaffPosting } from '@single-shift/api-client';
import { AUTO_CONFIRM_MODES } from '@single-shift/rules';
import { AUTO_CONFIRM_LABELS } from '@single-shift/words';
import { CategoryField } from '../../components/category-field.tsx';
import { POSTING_FLAGS } from '../../components/posting-flags.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import {
  CheckField,
  LongTextField,
  NumberField,
  SelectField,
  TextField,
} from '../../ui/inputs.tsx';
import { Section } from '../../ui/page.tsx';
import { Estimate } from './estimate.tsx';
import { VenueField } from './venue-field.tsx';

const TEXT = {
  job: { ja: '仕事', en: 'The job' },
  time: { ja: '日時と給与', en: 'Time and pay' },
  day: { ja: '当日の案内', en: 'On the day' },
  meetingTime: { ja: '集合時刻です。', en: 'This is the meeting time.' },
  nextDay: { ja: '翌日は 25:00 とも書けます。', en: 'Past midnight, 25:00 works too.' },
  daily: { ja: '入力すると時給より優先されます。', en: 'If given, it replaces the hourly pay.' },
  deadline: { ja: '日本時間。空欄なら開始時刻です。', en: 'Japan time. Blank means the start.' },
  event: {
    ja: '任意。同じ会場・日付・名前の求人をまとめます。ワーカーには表示されません。',
    en: 'Optional. It groups the roles of one venue and day, and workers never see it.',
  },
  bookedOnly: {
    ja: '確定したワーカーにだけ表示されます。',
    en: 'Shown to confirmed workers only.',
  },
};

export type ChosenVenue = Pick<StaffPosting, 'venueId' | 'venueName'>;

export function PostingFields({ venue }: { venue?: ChosenVenue }) {
  const { t } = useLanguage();
  return (
    <>
      <Section title={t(TEXT.job)}>
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <TextField name="title" />
          <TextField name="eventName" description={t(TEXT.event)} />
        </SimpleGrid>
        <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }}>
          <VenueField initial={venue && { value: venue.venueId, label: venue.venueName }} />
          <CategoryField />
          <NumberField name="slots" />
          <SelectField
            name="autoConfirm"
            options={AUTO_CONFIRM_MODES}
            labelOf={(mode) => t(AUTO_CONFIRM_LABELS[mode])}
          />
        </SimpleGrid>
        <Group>
          {POSTING_FLAGS.map((flag) => (
            <CheckField key={flag} name={flag} />
          ))}
        </Group>
      </Section>
      <Section title={t(TEXT.time)}>
        <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }}>
          <TextField name="date" type="date" />
          <NumberField name="startTime" placeholder="--:--" description={t(TEXT.meetingTime)} />
          <NumberField name="endTime" placeholder="--:--" description={t(TEXT.nextDay)} />
          <NumberField name="breakMinutes" rightSection={t(COMMON.minutes)} />
          <NumberField name="hourlyYen" leftSection="¥" />
          <NumberField name="dailyWageYen" leftSection="¥" description={t(TEXT.daily)} />
          <NumberField name="transportYen" leftSection="¥" />
          <TextField name="deadline" type="datetime-local" description={t(TEXT.deadline)} />
        </SimpleGrid>
        <Estimate />
      </Section>
      <Section title={t(TEXT.day)}>
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <LongTextField name="duties" description={t(COMMON.onePerLine)} />
          <LongTextField name="whatToBring" description={t(COMMON.onePerLine)} />
          <TextField name="meetingPoint" />
          <TextField name="dayContact" description={t(TEXT.bookedOnly)} />
        </SimpleGrid>
        <TextField name="dressCode" />
      </Section>
    </>
  );
}
