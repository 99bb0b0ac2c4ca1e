import type { StaffPosting, Worker } from '@single-shift/api-client';
import { documentsNeeded, fullName, messageForm, replacementForm } from '@single-shift/rules';
import { dotted, fieldName, formatPhone } from '@single-shift/words';
import { useState } from 'react';
import { useNow } from '../data/clock.ts';
import { bookReplacement } from '../data/crew.ts';
import { announceToCrew } from '../data/messages.ts';
import { useWorkers } from '../data/workers.ts';
import { useLanguage } from '../i18n/language.ts';
import { FormDialog, PLAIN } from '../ui/form-dialog.tsx';
import { CheckField, LongTextField } from '../ui/inputs.tsx';
import { SearchField } from '../ui/search-field.tsx';
import { DocumentFields } from './document-fields.tsx';
const TEXT = {
  announce: { ja: '全員に連絡', en: 'Announce' },
  announceNote: {
    ja: '確定している全員のメッセージ欄に届き、通知されます。',
    en: 'It goes into the thread of everyone who is booked, and notifies them.',
  },
  replace: { ja: '代わりの人を確定', en: 'Book a replacement' },
  notFound: { ja: '該当するワーカーはいません。', en: 'No workers match.' },
};

function ReplacementFields({ posting }: { posting: StaffPosting }) {
  const { t } = useLanguage();
  const [q, setQ] = useState<string>();
  const [chosen, setChosen] = useState<Worker>();
  const workers = useWorkers(q).items;
  return (
    <>
      <SearchField
        name="workerId"
        notFound={t(TEXT.notFound)}
        found={workers.map((worker) => ({
          value: worker.id,
          label: dotted(fullName(worker), formatPhone(worker.phone)),
        }))}
        onSearch={setQ}
        onPick={(id) => setChosen(workers.find((worker) => worker.id === id))}
      />
      {chosen && <DocumentFields documents={documentsNeeded(chosen, posting)} />}
      {posting.filled >= posting.slots && <CheckField name="extraSlot" />}
      <CheckField name="consented" />
    </>
  );
}

/** One message to everyone booked on those of these postings that are not yet over. */
export function AnnounceDialog({ postings }: { postings: StaffPosting[] }) {
  const { t, language } = useLanguage();
  const now = useNow();
  const staffed = postings.filter(
    ({ filled, waitingCount, endsAt }) => filled > waitingCount && new Date(endsAt) > now,
  );
  if (staffed.length === 0) return null;
  return (
    <FormDialog
      label={t(TEXT.announce)}
      button={PLAIN}
      schema={messageForm}
      defaults={{}}
      send={(values, key) =>
        Promise.all(staffed.map(({ id }) => announceToCrew(id, values, key + id)))
      }
    >
      <LongTextField
        name="body"
        label={fieldName('message', language)}
        description={t(TEXT.announceNote)}
      />
    </FormDialog>
  );
}

/** For a posting that is not yet over. */
export function CrewActions({ posting }: { posting: StaffPosting }) {
  const { t } = useLanguage();
  const { id, status, endsAt } = posting;
  const now = useNow();
  if (new Date(endsAt) <= now || status === 'draft') return null;
  return (
    <>
      <AnnounceDialog postings={[posting]} />
      <FormDialog
        label={t(TEXT.replace)}
        button={PLAIN}
        schema={replacementForm}
        defaults={{ consented: false }}
        send={(values, key) => bookReplacement(id, values, key)}
      >
        <ReplacementFields posting={posting} />
      </FormDialog>
    </>
  );
}
