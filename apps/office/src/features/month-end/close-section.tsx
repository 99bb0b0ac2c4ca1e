import { Progress, Text } from '@mantine/core';
import type { MonthEnd } from '@single-shift/api-client';
import { dotted, formatDay, formatNumber } from '@single-shift/words';
import { stepMonth } from '../../data/month-end.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { ConfirmDialog, PLAIN } from '../../ui/form-dialog.tsx';
import { TextLink } from '../../ui/links.tsx';
import { Section } from '../../ui/page.tsx';
import { Callout } from '../../ui/tag.tsx';

const TITLES = {
  open: { ja: '締め前', en: 'Not closed yet' },
  running: { ja: '締め処理中', en: 'Closing' },
  stopped: { ja: '途中で停止中', en: 'Stopped part-way' },
  closed: { ja: '締め済み（勤怠はロック中）', en: 'Closed, and its hours are locked' },
  reopened: { ja: '再オープン中', en: 'Reopened' },
};

const TEXT = {
  close: { ja: '月を締める', en: 'Close the month' },
  again: { ja: 'もう一度実行', en: 'Run again' },
  note: (day: string) => ({
    ja: `この月の勤怠をロックし、未払いの給与を${day}振込のファイルにまとめます。日払い済み・手続き中の分は含みません。ファイルに入った給与は、日払いを申請できなくなります。`,
    en: `This locks the month's hours, and puts what is unpaid in a file for ${day}. What was paid early or is under way is left out. Pay in a file can no longer be asked for early.`,
  }),
  stop: { ja: '停止', en: 'Stop' },
  reopen: { ja: '再オープン', en: 'Reopen' },
  reopenNote: {
    ja: '勤怠を訂正できるようにします。差額は、もう一度締めると支払われます。',
    en: 'Hours can then be corrected. Closing again pays the differences.',
  },
  progress: (done: number, all: number) => ({
    ja: `${formatNumber(all)}名中${formatNumber(done)}名`,
    en: `${formatNumber(done)} of ${formatNumber(all)} workers`,
  }),
  notOver: { ja: 'この月はまだ終わっていません。', en: 'This month is not over yet.' },
  noOriginator: {
    ja: '先に「振込元の口座」を登録してください。',
    en: 'Enter the paying account first.',
  },
  unapproved: (count: number) => ({ ja: `${count}名が承認待ち`, en: `${count} to approve` }),
  ready: { ja: '締めを妨げるものはありません。', en: 'Nothing blocks the close.' },
};

function Blocks({ blocks: { isNotOver, lacksOriginator, unapproved } }: Pick<MonthEnd, 'blocks'>) {
  const { t, language } = useLanguage();
  return (
    <>
      {isNotOver && <Callout tone="notice">{t(TEXT.notOver)}</Callout>}
      {lacksOriginator && <Callout tone="notice">{t(TEXT.noOriginator)}</Callout>}
      {unapproved.map(({ postingId, title, date, bookings }) => (
        <Callout key={postingId} tone="notice">
          <TextLink to="/attendance/$id" params={{ id: postingId }}>
            {dotted(formatDay(date, language), title)}
          </TextLink>{' '}
          {t(TEXT.unapproved(bookings))}
        </Callout>
      ))}
    </>
  );
}

export function CloseSection({ month, state }: { month: string; state: MonthEnd }) {
  const { t, language } = useLanguage();
  const { status, blocks, workersDone, workersInAll, transferOn } = state;
  const isBlocked = blocks.isNotOver || blocks.lacksOriginator || blocks.unapproved.length > 0;
  const isLocked = status === 'closed' || status === 'stopped';
  const progress = t(TEXT.progress(workersDone, Math.max(workersDone, workersInAll)));
  const actions =
    status === 'running' ? (
      <ActionButton size="sm" variant="default" run={() => stepMonth(month, 'stop')}>
        {t(TEXT.stop)}
      </ActionButton>
    ) : (
      <>
        {isLocked && (
          <ConfirmDialog
            label={t(TEXT.reopen)}
            button={PLAIN}
            run={() => stepMonth(month, 'reopen')}
          >
            <Text>{t(TEXT.reopenNote)}</Text>
          </ConfirmDialog>
        )}
        <ConfirmDialog
          label={t(isLocked ? TEXT.again : TEXT.close)}
          button={{ disabled: isBlocked, variant: status === 'closed' ? 'default' : 'filled' }}
          run={() => stepMonth(month, 'close')}
        >
          <Text>{t(TEXT.note(formatDay(transferOn, language)))}</Text>
        </ConfirmDialog>
      </>
    );
  return (
    <Section title={t(TITLES[status])} actions={actions}>
      {isBlocked && <Blocks blocks={blocks} />}
      {status === 'open' && !isBlocked && <Callout tone="good">{t(TEXT.ready)}</Callout>}
      {status !== 'open' && (
        <>
          <Progress
            aria-label={progress}
            value={status === 'closed' ? 100 : (100 * workersDone) / Math.max(1, workersInAll)}
          />
          <Text size="sm" c="dimmed">
            {progress}
          </Text>
        </>
      )}
    </Section>
  );
}
