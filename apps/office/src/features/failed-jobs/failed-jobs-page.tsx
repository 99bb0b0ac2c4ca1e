import { Group, Text } from '@mantine/core';
import type { FailedJob } from '@single-shift/api-client';
import { fullName } from '@single-shift/rules';
import { type Bilingual, dotted, formatInstant } from '@single-shift/words';
import { dismissJob, retryJobs, useFailedJobs } from '../../data/failed-jobs.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { ConfirmDialog } from '../../ui/form-dialog.tsx';
import { TextLink } from '../../ui/links.tsx';
import { Page, Section, TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Tag } from '../../ui/tag.tsx';

const TEXT = {
  note: {
    ja: 'メールの送信など、サーバーが完了できなかった処理です。成功するか一覧から外すまで、ここに残ります。',
    en: 'Work that the server could not finish, such as sending a mail. Each stays here until it succeeds or is dismissed.',
  },
  none: { ja: '失敗した処理はありません。', en: 'Nothing has failed.' },
  job: { ja: '処理', en: 'Job' },
  state: { ja: '状態', en: 'State' },
  cause: { ja: '原因', en: 'Cause' },
  givenUp: { ja: '停止', en: 'Given up' },
  stillTried: { ja: '自動で再試行中', en: 'Still being tried' },
  retry: { ja: '再実行', en: 'Retry' },
  retryAll: { ja: '表示中をすべて再実行', en: 'Retry all shown' },
  retried: {
    ja: '再実行します。また失敗すると、ここに戻ります。',
    en: 'Running again. What fails will come back here.',
  },
  dismiss: { ja: '一覧から外す', en: 'Dismiss' },
  staysUndone: {
    ja: 'この処理は行われないままになり、あとから再実行できません。',
    en: 'It will stay undone, and cannot be retried later.',
  },
};

const JOBS: Partial<Record<string, Bilingual>> = {
  mail: { ja: 'メールの送信', en: 'Sending a mail' },
  'reset mail': { ja: '再設定コードの送信', en: 'Mailing a reset code' },
  push: { ja: '通知の準備', en: 'Preparing a push' },
  'push to phones': { ja: 'プッシュ通知の送信', en: 'Sending a push' },
  'send transfer': { ja: '振込の依頼', en: 'Sending a transfer' },
  'approve as planned': { ja: '勤怠の自動承認', en: 'Approving hours as planned' },
  'offer slots': { ja: 'キャンセル待ちへの案内', en: 'Offering a free slot' },
  'delete file': { ja: 'ファイルの削除', en: 'Deleting a file' },
  scrub: { ja: '削除したデータの消去', en: 'Wiping deleted data' },
};

const triesMade = (tries: number) => ({
  ja: `${tries}回試行`,
  en: tries === 1 ? '1 try' : `${tries} tries`,
});

export function FailedJobsPage() {
  const { t, language } = useLanguage();
  const list = useFailedJobs();
  const titleOf = ({ name }: FailedJob) => t(JOBS[name] ?? { ja: name, en: name });

  const subject = (job: FailedJob) => (
    <TwoLines
      under={
        job.worker && (
          <TextLink to="/workers/$id" params={{ id: job.worker.id }}>
            {fullName(job.worker)}
          </TextLink>
        )
      }
    >
      <b>{titleOf(job)}</b>
    </TwoLines>
  );
  const state = ({ givenUp, tries, since }: FailedJob) => (
    <TwoLines under={dotted(formatInstant(since, language), t(triesMade(tries)))}>
      <Tag tone={givenUp ? 'bad' : 'notice'}>{t(givenUp ? TEXT.givenUp : TEXT.stillTried)}</Tag>
    </TwoLines>
  );
  const actions = (job: FailedJob) => (
    <Group gap="xs" wrap="nowrap">
      <ActionButton run={() => retryJobs([job])} done={t(TEXT.retried)}>
        {t(TEXT.retry)}
      </ActionButton>
      {job.givenUp && (
        <ConfirmDialog
          label={t(TEXT.dismiss)}
          title={titleOf(job)}
          action={t(TEXT.dismiss)}
          run={() => dismissJob(job.id)}
        >
          {t(TEXT.staysUndone)}
        </ConfirmDialog>
      )}
    </Group>
  );

  return (
    <Page
      title={t(PAGES.failedJobs)}
      actions={
        list.items.length > 1 && (
          <ActionButton size="sm" run={() => retryJobs(list.items)} done={t(TEXT.retried)}>
            {t(TEXT.retryAll)}
          </ActionButton>
        )
      }
    >
      <Text c="dimmed">{t(TEXT.note)}</Text>
      <Section>
        <PagedTable
          list={list}
          empty={t(TEXT.none)}
          keyOf={({ id }) => id}
          columns={[
            { header: t(TEXT.job), cell: subject },
            { header: t(TEXT.state), cell: state },
            {
              header: t(TEXT.cause),
              cell: ({ reason }) => (
                <Text size="sm" lang="en" maw={440} style={{ overflowWrap: 'anywhere' }}>
                  {reason}
                </Text>
              ),
            },
            { header: t(COMMON.actions), kind: 'actions', cell: actions },
          ]}
        />
      </Section>
    </Page>
  );
}
