import { Checkbox } from '@mantine/core';
import type { Trainee, TrainingSession } from '@single-shift/api-client';
import { capacityForm } from '@single-shift/rules';
import {
  describeRefusal,
  describeSession,
  dotted,
  fieldName,
  formatPhone,
  TRAINING_STATUS_LABELS,
} from '@single-shift/words';
import { useParams } from '@tanstack/react-router';
import { ReasonDialog } from '../../components/reason-dialog.tsx';
import { WorkerCell } from '../../components/worker-cell.tsx';
import { useNow } from '../../data/clock.ts';
import { useMay } from '../../data/session.ts';
import {
  cancelSession,
  recordAttendance,
  setCapacity,
  useTrainees,
  useTrainingSession,
} from '../../data/training.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useAction } from '../../ui/action-button.tsx';
import { FormDialog, PLAIN } from '../../ui/form-dialog.tsx';
import { NumberField } from '../../ui/inputs.tsx';
import { Page, Section } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Callout, Tag } from '../../ui/tag.tsx';

const TEXT = {
  trainees: (booked: number, capacity: number) => ({
    ja: `予約 ${booked} / ${capacity}名`,
    en: `${booked} of ${capacity} seats booked`,
  }),
  capacity: { ja: '定員を変更', en: 'Change capacity' },
  cancel: { ja: '研修を中止', en: 'Cancel session' },
  cancelNote: { ja: '予約した全員に通知されます。', en: 'Everyone who booked is told.' },
  nobody: { ja: '予約はまだありません。', en: 'Nobody has booked yet.' },
};

function AttendedBox({
  sessionId,
  trainee: { status, worker },
}: {
  sessionId: string;
  trainee: Trainee;
}) {
  const { t } = useLanguage();
  const record = useAction((attended: boolean) =>
    recordAttendance(sessionId, { workerId: worker.id, attended }),
  );
  return (
    <Checkbox
      label={t(TRAINING_STATUS_LABELS.attended)}
      checked={status === 'attended'}
      disabled={record.isPending}
      onChange={({ target }) => record.mutate(target.checked)}
    />
  );
}

function Session({ session }: { session: TrainingSession }) {
  const { t, language } = useLanguage();
  const now = useNow();
  const mayManage = useMay()('coordinator');
  const { id, capacity, cancelled } = session;
  const { title, when } = describeSession(session, language);
  const hasBegun = new Date(session.startsAt) <= now;

  const actions = mayManage && !hasBegun && !cancelled && (
    <>
      <FormDialog
        label={t(TEXT.capacity)}
        action={t(COMMON.save)}
        button={PLAIN}
        schema={capacityForm}
        defaults={{ capacity }}
        send={(values) => setCapacity(id, values)}
      >
        <NumberField name="capacity" />
      </FormDialog>
      <ReasonDialog
        label={t(TEXT.cancel)}
        button={PLAIN}
        note={t(TEXT.cancelNote)}
        send={(values) => cancelSession(id, values)}
      />
    </>
  );
  const statusCell = (trainee: Trainee) =>
    mayManage && hasBegun && trainee.status !== 'cancelled' ? (
      <AttendedBox sessionId={id} trainee={trainee} />
    ) : (
      <Tag tone={trainee.status === 'cancelled' ? 'plain' : 'info'}>
        {t(TRAINING_STATUS_LABELS[trainee.status])}
      </Tag>
    );
  return (
    <Page title={title} above={dotted(when, session.place, session.notes)} actions={actions}>
      {cancelled && (
        <Callout tone="notice">{describeRefusal({ code: 'session_cancelled' }, language)}</Callout>
      )}
      <Section title={t(TEXT.trainees(session.booked, capacity))}>
        <PagedTable
          list={useTrainees(id)}
          empty={t(TEXT.nobody)}
          keyOf={({ worker }) => worker.id}
          columns={[
            { header: t(COMMON.worker), cell: ({ worker }) => <WorkerCell worker={worker} /> },
            {
              header: fieldName('phone', language),
              cell: ({ worker }) => formatPhone(worker.phone),
            },
            { header: t(COMMON.status), cell: statusCell },
          ]}
        />
      </Section>
    </Page>
  );
}

export function SessionPage() {
  const { id } = useParams({ from: '/training/$id' });
  return (
    <QueryView query={useTrainingSession(id)}>
      {(session) => <Session session={session} />}
    </QueryView>
  );
}
