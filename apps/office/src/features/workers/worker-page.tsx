import { Text } from '@mantine/core';
import { fullName } from '@single-shift/rules';
import { formatInstant } from '@single-shift/words';
import { useParams } from '@tanstack/react-router';
import { useState } from 'react';
import { ApplicationTable } from '../../components/application-table.tsx';
import { IdTag } from '../../components/status-tags.tsx';
import { WorkerFacts } from '../../components/worker-facts.tsx';
import { useApplications } from '../../data/applications.ts';
import { useMay } from '../../data/session.ts';
import { issueResetCode, signWorkerOut, useWorker } from '../../data/workers.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { announce } from '../../ui/action-button.tsx';
import { ConfirmDialog, PLAIN } from '../../ui/form-dialog.tsx';
import { Page, Section } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Callout } from '../../ui/tag.tsx';
import { LimitsSection } from './limits-section.tsx';
import { PaySection } from './pay-section.tsx';
import { PointsSection } from './points-section.tsx';
import { SuspensionButton, SuspensionNote } from './suspension.tsx';

const TEXT = {
  profile: { ja: 'プロフィール', en: 'Profile' },
  deleted: {
    ja: '退会済みです。賃金の記録だけが残っています。',
    en: 'This account was deleted. Only its wage records remain.',
  },
  applications: { ja: '応募', en: 'Applications' },
  noApplications: { ja: '応募はまだありません。', en: 'No applications yet.' },
  signOut: { ja: '全端末からログアウト', en: 'End their sessions' },
  signOutNote: {
    ja: 'スマートフォンをなくしたときなどに使います。本人はパスワードでまたログインできます。',
    en: 'For a lost phone, say. They can sign in again with their password.',
  },
  signedOut: { ja: 'すべての端末からログアウトしました', en: 'Signed out on every device' },
  reset: { ja: '再設定コードを発行', en: 'Issue a reset code' },
  resetNote: {
    ja: 'このコードがあればアカウントに入れます。登録の電話番号にかけ直すなど、本人であることを確かめてから伝えてください。',
    en: 'Whoever has the code gets the account. Make sure of who is asking, for instance by calling the number on file.',
  },
  code: (code: string, until: string) => ({
    ja: `再設定コード ${code}（${until}まで有効）`,
    en: `Reset code ${code}, valid until ${until}`,
  }),
};

export function WorkerPage() {
  const { t, language } = useLanguage();
  const may = useMay();
  const { id } = useParams({ from: '/workers/$id' });
  const applications = useApplications({ workerId: id, limit: 10 });
  const [issued, setIssued] = useState<Awaited<ReturnType<typeof issueResetCode>>>();

  const reset = may('admin') && (
    <ConfirmDialog
      label={t(TEXT.reset)}
      button={PLAIN}
      run={() => issueResetCode(id).then(setIssued)}
    >
      <Text>{t(TEXT.resetNote)}</Text>
    </ConfirmDialog>
  );
  const signOut = may('admin') && (
    <ConfirmDialog
      label={t(TEXT.signOut)}
      button={PLAIN}
      run={() => signWorkerOut(id)}
      onDone={() => announce(t(TEXT.signedOut))}
    >
      <Text>{t(TEXT.signOutNote)}</Text>
    </ConfirmDialog>
  );
  return (
    <QueryView query={useWorker(id)}>
      {(worker) => (
        <Page
          title={fullName(worker)}
          above={t(PAGES.workers)}
          actions={
            !worker.deleted && (
              <>
                {may('coordinator') && <SuspensionButton worker={worker} />}
                {reset}
                {signOut}
              </>
            )
          }
        >
          <SuspensionNote worker={worker} />
          {issued && (
            <Callout tone="notice">
              {t(TEXT.code(issued.code, formatInstant(issued.expiresAt, language)))}
            </Callout>
          )}
          <Section title={t(TEXT.profile)} actions={<IdTag status={worker.idStatus} />}>
            {worker.deleted ? <Text>{t(TEXT.deleted)}</Text> : <WorkerFacts worker={worker} />}
          </Section>
          <LimitsSection worker={worker} />
          <Section title={t(TEXT.applications)}>
            <ApplicationTable list={applications} about="worker" empty={t(TEXT.noApplications)} />
          </Section>
          <PaySection workerId={id} />
          {!worker.deleted && <PointsSection workerId={id} />}
        </Page>
      )}
    </QueryView>
  );
}
