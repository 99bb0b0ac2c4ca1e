import type { Worker } from '@single-shift/api-client';
import { Group } from '@mantine/core';
import {
  dayOf,
  documentsForm,
  documentsNeeded,
  schoolHolidayForm,
  type WorkDocument,
} from '@single-shift/rules';
import { dotted, fieldName, formatDay, formatDuration, formatFullDay } from '@single-shift/words';
import { DocumentFields } from '../../components/document-fields.tsx';
import { useNow } from '../../data/clock.ts';
import {
  addSchoolHoliday,
  recordDocuments,
  removeSchoolHoliday,
  useSchedule,
} from '../../data/lawful-work.ts';
import { useMay } from '../../data/session.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { FormDialog } from '../../ui/form-dialog.tsx';
import { TextField } from '../../ui/inputs.tsx';
import { Facts, Section } from '../../ui/page.tsx';
import { Callout } from '../../ui/tag.tsx';

const TEXT = {
  title: { ja: '書類と就労時間', en: 'Documents and hours' },
  record: { ja: '書類を記録', en: 'Record documents' },
  minorDocuments: {
    ja: '年齢証明書・保護者の同意書',
    en: "Age certificate and guardian's consent",
  },
  seen: { ja: '確認済み', en: 'Seen' },
  notSeen: { ja: '未確認', en: 'Not seen yet' },
  recheck: {
    ja: '確認済みの内容を本人が変更しました。次の確定の前に確認が必要です。',
    en: 'They changed details that had been checked. Check them before the next confirmation.',
  },
  otherJobs: { ja: '申告されたほかの仕事', en: 'Declared at other jobs' },
  holidays: { ja: '学校の長期休暇', en: 'School holidays' },
  addHoliday: { ja: '長期休暇を記録', en: 'Record a school holiday' },
  holidayNote: {
    ja: '学則で定められた休業期間に限ります。1日8時間・週40時間まで働けます。',
    en: "Only a holiday in the school's own rules. It allows 8 hours a day and 40 a week.",
  },
  remove: { ja: '削除', en: 'Remove' },
};

function Actions({ worker, documents }: { worker: Worker; documents: WorkDocument[] }) {
  const { t } = useLanguage();
  return (
    <>
      {worker.workStatus === 'hour_limited' && (
        <FormDialog
          label={t(TEXT.addHoliday)}
          action={t(COMMON.save)}
          schema={schoolHolidayForm}
          defaults={{}}
          send={(values, key) => addSchoolHoliday(worker.id, values, key)}
        >
          <TextField name="firstDay" type="date" />
          <TextField name="lastDay" type="date" description={t(TEXT.holidayNote)} />
        </FormDialog>
      )}
      <FormDialog
        label={t(TEXT.record)}
        action={t(COMMON.save)}
        schema={documentsForm}
        defaults={{}}
        send={(values) => recordDocuments(worker.id, values)}
      >
        <DocumentFields documents={documents} />
      </FormDialog>
    </>
  );
}

export function LimitsSection({ worker }: { worker: Worker }) {
  const { t, language } = useLanguage();
  const mayManage = useMay()('coordinator');
  const today = dayOf(useNow());
  const { otherJobs = [], schoolHolidays = [] } = useSchedule(worker.id).data ?? {};
  // Every paper that applies to them, seen or not, since a card gets renewed.
  const documents = documentsNeeded(
    { ...worker, minorDocumentsChecked: false, cardExpiresOn: null },
    { date: today, startTime: '00:00', endTime: '00:00', breakMinutes: 0 },
  );
  if (documents.length === 0) return null;

  const holidays = schoolHolidays.map(({ id, firstDay, lastDay }) => (
    <Group key={id} gap={6}>
      {`${formatDay(firstDay, language)} – ${formatDay(lastDay, language)}`}
      {mayManage && (
        <ActionButton variant="default" run={() => removeSchoolHoliday(worker.id, id)}>
          {t(TEXT.remove)}
        </ActionButton>
      )}
    </Group>
  ));
  return (
    <Section
      title={t(TEXT.title)}
      actions={mayManage && <Actions worker={worker} documents={documents} />}
    >
      {worker.recheckNeeded && <Callout tone="notice">{t(TEXT.recheck)}</Callout>}
      <Facts
        facts={[
          [
            t(TEXT.minorDocuments),
            documents.includes('age_certificate') &&
              t(worker.minorDocumentsChecked ? TEXT.seen : TEXT.notSeen),
          ],
          [
            fieldName('cardExpiresOn', language),
            documents.includes('residence_card') &&
              (worker.cardExpiresOn
                ? formatFullDay(worker.cardExpiresOn, language)
                : t(TEXT.notSeen)),
          ],
          [t(TEXT.holidays), holidays.length > 0 && holidays],
          [
            t(TEXT.otherJobs),
            dotted(
              ...otherJobs.map(
                ({ date, paidMinutes }) =>
                  `${formatDay(date, language)} ${formatDuration(paidMinutes, language)}`,
              ),
            ),
          ],
        ]}
      />
    </Section>
  );
}
