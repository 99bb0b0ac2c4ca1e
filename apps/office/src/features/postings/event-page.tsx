import { dotted, formatDay } from '@single-shift/words';
import { useParams } from '@tanstack/react-router';
import { ApplicationTable } from '../../components/application-table.tsx';
import { AnnounceDialog } from '../../components/crew-actions.tsx';
import { FILL_LABELS, fillOf } from '../../components/fill.ts';
import { PostingTable } from '../../components/posting-table.tsx';
import { useApplications } from '../../data/applications.ts';
import { usePosting, useRoles } from '../../data/postings.ts';
import { useMay } from '../../data/session.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { SMALL } from '../../ui/form-dialog.tsx';
import { ButtonLink } from '../../ui/links.tsx';
import { Figures, Page, Section } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { CopyDialog } from './copy-dialog.tsx';

const TEXT = {
  roles: { ja: '役割', en: 'Roles' },
  addRole: { ja: '役割を追加', en: 'Add a role' },
};

/** The event of the posting in the address. */
export function EventPage() {
  const { t, language } = useLanguage();
  const mayManage = useMay()('coordinator');
  const { id } = useParams({ from: '/postings/$id/event' });
  const roles = useRoles(id);
  const applications = useApplications({ eventOf: id, limit: 100 });
  const { confirmed, waiting, free, slots } = fillOf(roles.items);
  const actions = (
    <>
      {mayManage && <AnnounceDialog postings={roles.items} />}
      <ButtonLink to="/attendance/$id" params={{ id }} search={{ wholeEvent: true }}>
        {t(COMMON.roster)}
      </ButtonLink>
    </>
  );
  return (
    <QueryView query={usePosting(id)}>
      {(posting) => (
        <Page
          title={posting.eventName || posting.title}
          above={dotted(formatDay(posting.date, language), posting.venueName)}
          actions={actions}
        >
          <Figures
            figures={[
              [t(TEXT.roles), roles.items.length],
              [t(FILL_LABELS.confirmed), `${confirmed} / ${slots}`],
              [t(FILL_LABELS.waiting), waiting],
              [t(FILL_LABELS.free), free],
            ]}
          />
          <Section
            title={t(TEXT.roles)}
            actions={
              mayManage && (
                <>
                  <CopyDialog posting={posting} wholeEvent />
                  <ButtonLink {...SMALL} to="/postings/new" search={{ beside: id }}>
                    {t(TEXT.addRole)}
                  </ButtonLink>
                </>
              )
            }
          >
            <PostingTable list={roles} empty="" />
          </Section>
          <Section title={t(PAGES.applicants)}>
            <ApplicationTable list={applications} empty={t(COMMON.noApplicants)} />
          </Section>
        </Page>
      )}
    </QueryView>
  );
}
