import type { StaffPosting } from '@single-shift/api-client';
import {
  AUTO_CONFIRM_LABELS,
  CATEGORY_LABELS,
  dotted,
  fieldName,
  formatDuration,
  formatInstant,
  formatShiftTime,
  formatYen,
} from '@single-shift/words';
import { useParams } from '@tanstack/react-router';
import { ApplicationTable } from '../../components/application-table.tsx';
import { CrewActions } from '../../components/crew-actions.tsx';
import { PostingTag } from '../../components/status-tags.tsx';
import { useApplications } from '../../data/applications.ts';
import { usePosting } from '../../data/postings.ts';
import { useMay } from '../../data/session.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Facts, Figures, Page, Section } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Callout } from '../../ui/tag.tsx';
import { PostingActions } from './posting-actions.tsx';
import { POSTING_FLAGS } from '../../components/posting-flags.ts';
import { FILL_LABELS } from '../../components/fill.ts';
import { EventLink } from '../../components/event-link.tsx';
import { CopyDialog } from './copy-dialog.tsx';
import { SaveTemplateDialog } from './templates.tsx';
import { WaitlistSection } from './waitlist-section.tsx';

const TEXT = {
  estimate: { ja: '見込み給与', en: 'Estimated pay' },
  overtaken: (yen: string) => ({
    ja: `最低賃金が${yen}に上がりました。給与はこの額で計算されます。時給を直してください。`,
    en: `The minimum wage has risen to ${yen}, which is what will be paid. Please raise the posting's pay.`,
  }),
  details: { ja: '内容', en: 'Details' },
  conditions: { ja: '条件', en: 'Conditions' },
};

function PostingDetails({ posting }: { posting: StaffPosting }) {
  const { t, language } = useLanguage();
  const values = {
    category: t(CATEGORY_LABELS[posting.category]),
    hourlyYen: formatYen(posting.hourlyYen),
    dailyWageYen: posting.dailyWageYen && formatYen(posting.dailyWageYen),
    transportYen: formatYen(posting.transportYen),
    breakMinutes: formatDuration(posting.breakMinutes, language),
    deadline: formatInstant(posting.deadline, language),
    employerName: posting.employerName,
    autoConfirm: t(AUTO_CONFIRM_LABELS[posting.autoConfirm]),
    meetingPoint: posting.meetingPoint,
    dayContact: posting.dayContact,
    duties: posting.duties.join('\n'),
    whatToBring: posting.whatToBring.join('\n'),
    dressCode: posting.dressCode,
  };
  const flags = dotted(...POSTING_FLAGS.map((flag) => posting[flag] && fieldName(flag, language)));
  const facts = Object.entries(values).map(([field, value]): [string, typeof value] => [
    fieldName(field, language),
    value,
  ]);
  return <Facts facts={[...facts, [t(TEXT.conditions), flags]]} />;
}

export function PostingPage() {
  const { t, language } = useLanguage();
  const may = useMay();
  const { id } = useParams({ from: '/postings/$id' });
  const applications = useApplications({ postingId: id, limit: 100 });
  return (
    <QueryView query={usePosting(id)}>
      {(posting) => (
        <Page
          title={posting.title}
          above={
            <>
              {dotted(formatShiftTime(posting, language), posting.venueName)}
              <EventLink posting={posting} />
            </>
          }
          actions={may('coordinator') && <PostingActions posting={posting} />}
        >
          <Figures
            figures={[
              [t(COMMON.status), <PostingTag key="status" status={posting.status} />],
              [
                t(FILL_LABELS.confirmed),
                `${posting.filled - posting.waitingCount} / ${posting.slots}`,
              ],
              [t(FILL_LABELS.waiting), posting.waitingCount],
              [t(TEXT.estimate), formatYen(posting.estimatedYen)],
            ]}
          />
          {posting.overtakenByYen !== null && (
            <Callout tone="bad">{t(TEXT.overtaken(formatYen(posting.overtakenByYen)))}</Callout>
          )}
          <Section
            title={t(PAGES.applicants)}
            actions={may('coordinator') && <CrewActions posting={posting} />}
          >
            <ApplicationTable list={applications} about="posting" empty={t(COMMON.noApplicants)} />
          </Section>
          <WaitlistSection postingId={id} />
          <Section
            title={t(TEXT.details)}
            actions={
              may('coordinator') && (
                <>
                  <SaveTemplateDialog posting={posting} />
                  <CopyDialog posting={posting} />
                </>
              )
            }
          >
            <PostingDetails posting={posting} />
          </Section>
        </Page>
      )}
    </QueryView>
  );
}
