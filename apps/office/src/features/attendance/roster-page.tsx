import { Button } from '@mantine/core';
import type { StaffPosting } from '@single-shift/api-client';
import { sumOf, takesClocking } from '@single-shift/rules';
import { dotted, formatDay, formatHours, formatYen } from '@single-shift/words';
import { useParams, useSearch } from '@tanstack/react-router';
import { AnnounceDialog, CrewActions } from '../../components/crew-actions.tsx';
import { EventLink } from '../../components/event-link.tsx';
import { fillOf } from '../../components/fill.ts';
import { useRoster } from '../../data/attendance.ts';
import { useNow } from '../../data/clock.ts';
import { usePosting, useRoles } from '../../data/postings.ts';
import { useMay } from '../../data/session.ts';
import { loadWhole } from '../../data/use-paged.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { Figures, Page, Section } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { printSheets } from './print-sheet.ts';
import { SetTimesDialog } from './set-times-dialog.tsx';
import { useRosterColumns } from './use-roster-columns.tsx';
import { type SheetRow, useRosterSheet } from './use-roster-sheet.ts';

const TEXT = {
  booked: { ja: '確定', en: 'Booked' },
  present: { ja: '出勤', en: 'Clocked in' },
  print: { ja: 'QRコードと出勤簿を印刷', en: 'Print code and roster' },
  selectAll: { ja: '全員を選ぶ', en: 'Select all' },
  selectNone: { ja: '選択を外す', en: 'Select none' },
  open: { ja: '承認待ち', en: 'To approve' },
  openPay: { ja: '承認待ちの給与', en: 'Pay to approve' },
  selected: (count: number) => ({ ja: `${count}名を選択中`, en: `${count} selected` }),
  approveAll: (yen: string) => ({ ja: `まとめて承認 ${yen}`, en: `Approve selected ${yen}` }),
  nobody: { ja: '確定したワーカーはいません。', en: 'Nobody is booked.' },
};

const payOf = (rows: SheetRow[]) => formatYen(sumOf(rows, (row) => row.yen ?? 0));

/** With `roles`, it is the roster of the posting's whole event. */
function Roster({ posting, roles }: { posting: StaffPosting; roles?: StaffPosting[] }) {
  const { t, language } = useLanguage();
  const now = useNow();
  const mayManage = useMay()('coordinator');
  const published = (roles ?? [posting]).filter(({ status }) => status !== 'draft');
  const { confirmed, slots } = fillOf(published);
  const mayRecord = mayManage && published.some(({ startsAt }) => new Date(startsAt) <= now);
  const roster = useRoster(posting.id, roles !== undefined);
  const presentCount = roster.items.filter(({ application }) => application.clockedInAt).length;
  const { rowOf, approve } = useRosterSheet(now, presentCount > 0);
  const rows = roster.items.map(rowOf);
  const [open, ticked] = [
    rows.filter((row) => row.awaitsApproval),
    rows.filter((row) => row.isTicked),
  ];
  const columns = useRosterColumns({
    showsRoles: roles !== undefined,
    mayManage,
    mayRecord,
    showsClock: presentCount > 0 || takesClocking(posting, now),
    approve: approve.mutate,
  });
  const soFar = (figure: number | string) => `${figure}${roster.query.hasNextPage ? '+' : ''}`;

  const areAllTicked = ticked.length >= open.length && !roster.query.hasNextPage;

  async function tickAll(isTicked: boolean): Promise<void> {
    for (const row of (await loadWhole(roster.query)).map(rowOf))
      if (row.awaitsApproval) row.tick(isTicked);
  }

  const bulk = mayRecord &&
    (open.length > 0 || roster.query.hasNextPage) && {
      title: t(TEXT.selected(ticked.length)),
      actions: (
        <>
          <ActionButton size="sm" variant="subtle" run={() => tickAll(!areAllTicked)}>
            {t(areAllTicked ? TEXT.selectNone : TEXT.selectAll)}
          </ActionButton>
          <SetTimesDialog rows={ticked} />
          <Button
            disabled={ticked.length === 0}
            loading={approve.isPending}
            onClick={() => approve.mutate(ticked)}
          >
            {t(TEXT.approveAll(payOf(ticked)))}
          </Button>
        </>
      ),
    };
  return (
    <Page
      title={roles ? posting.eventName : `${posting.title} ${formatHours(posting, language)}`}
      above={
        <>
          {dotted(t(PAGES.attendance), formatDay(posting.date, language), posting.venueName)}
          <EventLink posting={posting} />
        </>
      }
      actions={
        mayManage &&
        published.length > 0 && (
          <>
            {roles ? <AnnounceDialog postings={roles} /> : <CrewActions posting={posting} />}
            <ActionButton size="sm" variant="default" run={() => printSheets(published, language)}>
              {t(TEXT.print)}
            </ActionButton>
          </>
        )
      }
    >
      <Figures
        figures={[
          [t(TEXT.booked), `${confirmed} / ${slots}`],
          [t(TEXT.present), soFar(presentCount)],
          [t(TEXT.open), soFar(open.length)],
          [t(TEXT.openPay), soFar(payOf(open))],
        ]}
      />
      <Section {...bulk}>
        <PagedTable
          list={{ query: roster.query, items: rows }}
          empty={t(TEXT.nobody)}
          keyOf={(row) => row.id}
          columns={columns}
        />
      </Section>
    </Page>
  );
}

const EventRoster = ({ posting }: { posting: StaffPosting }) => (
  <Roster posting={posting} roles={useRoles(posting.id).items} />
);

export function RosterPage() {
  const { id } = useParams({ from: '/attendance/$id' });
  const Shown = useSearch({ from: '/attendance/$id' }).wholeEvent ? EventRoster : Roster;
  return <QueryView query={usePosting(id)}>{(posting) => <Shown posting={posting} />}</QueryView>;
}
