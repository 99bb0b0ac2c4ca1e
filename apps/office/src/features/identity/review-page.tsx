import { Grid, Image, SimpleGrid, Text } from '@mantine/core';
import type { Worker } from '@single-shift/api-client';
import { type DocType, fullName, SIDES_NEEDED } from '@single-shift/rules';
import { DOC_TYPE_LABELS, PHOTO_SIDE_LABELS } from '@single-shift/words';
import { useNavigate, useParams } from '@tanstack/react-router';
import { ReasonDialog } from '../../components/reason-dialog.tsx';
import { IdTag } from '../../components/status-tags.tsx';
import { WorkerFacts } from '../../components/worker-facts.tsx';
import { photoAddress, rejectIdentity, useIdentity, verifyIdentity } from '../../data/identity.ts';
import { useWorker } from '../../data/workers.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ConfirmDialog, PLAIN } from '../../ui/form-dialog.tsx';
import { Page, Section } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';

const TEXT = {
  profile: { ja: 'プロフィール', en: 'Profile' },
  audited: {
    ja: '写真の閲覧は記録されます。判定すると写真は削除されます。',
    en: 'Every view of these photos is audited. They are deleted once you decide.',
  },
  verify: { ja: '本人と確認した', en: 'Verify' },
  verifyNote: {
    ja: '氏名・生年月日・顔が一致していることを確認してください。表示されている口座も承認されます。',
    en: 'Check that the name, birth date and face match. This also approves the bank account shown.',
  },
  reject: { ja: '差し戻す', en: 'Reject' },
  rejectNote: {
    ja: '写真を削除し、再提出をお願いします。',
    en: 'The photos are deleted, and the worker is asked to send new ones.',
  },
};

function Photos({ workerId, docType }: { workerId: string; docType: DocType }) {
  const { t } = useLanguage();
  return (
    <Section title={t(DOC_TYPE_LABELS[docType])}>
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        {SIDES_NEEDED[docType].map((side) => (
          <a key={side} href={photoAddress(workerId, side)} target="_blank" rel="noreferrer">
            <Image
              src={photoAddress(workerId, side)}
              alt={t(PHOTO_SIDE_LABELS[side])}
              h={240}
              fit="contain"
              radius="md"
              bg="var(--plain-tint)"
            />
          </a>
        ))}
      </SimpleGrid>
      <Text size="sm" c="dimmed">
        {t(TEXT.audited)}
      </Text>
    </Section>
  );
}

function Review({ worker }: { worker: Worker }) {
  const { t } = useLanguage();
  const navigate = useNavigate();
  const identity = useIdentity(worker.id);
  const backToQueue = () => navigate({ to: '/identity' });
  const decision = (
    <>
      <ReasonDialog
        label={t(TEXT.reject)}
        button={PLAIN}
        note={t(TEXT.rejectNote)}
        send={(values) => rejectIdentity(worker.id, values)}
        onDone={backToQueue}
      />
      <ConfirmDialog
        label={t(TEXT.verify)}
        button={{}}
        run={() => verifyIdentity(worker.id)}
        onDone={backToQueue}
      >
        <Text>{t(TEXT.verifyNote)}</Text>
      </ConfirmDialog>
    </>
  );
  return (
    <QueryView query={identity}>
      {({ status, docType }) => (
        <Page
          title={fullName(worker)}
          above={t(PAGES.identity)}
          actions={status === 'pending' ? decision : <IdTag status={status} />}
        >
          <Grid>
            <Grid.Col span={{ base: 12, lg: 4 }}>
              <Section title={t(TEXT.profile)}>
                <WorkerFacts worker={worker} columns={1} />
              </Section>
            </Grid.Col>
            <Grid.Col span={{ base: 12, lg: 8 }}>
              {status === 'pending' && docType && <Photos workerId={worker.id} docType={docType} />}
            </Grid.Col>
          </Grid>
        </Page>
      )}
    </QueryView>
  );
}

export function ReviewPage() {
  const { id } = useParams({ from: '/identity/$id' });
  return <QueryView query={useWorker(id)}>{(worker) => <Review worker={worker} />}</QueryView>;
}
