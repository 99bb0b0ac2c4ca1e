import { Checkbox, Group } from '@mantine/core';
import { fullName } from '@single-shift/rules';
import { formatYen } from '@single-shift/words';
import { useMemo } from 'react';
import { WorkerCell } from '../../components/worker-cell.tsx';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { TextLink } from '../../ui/links.tsx';
import { TwoLines } from '../../ui/page.tsx';
import type { Column } from '../../ui/paged-table.tsx';
import { ClockCell } from './clock-cell.tsx';
import { HoursCell } from './hours-cell.tsx';
import { RowActions } from './row-actions.tsx';
import { RowStatus } from './row-status.tsx';
import type { SheetRow } from './use-roster-sheet.ts';

const TEXT = {
  clock: { ja: '打刻', en: 'Clock' },
  hours: { ja: '出勤・退勤・休憩（分）', en: 'In, out, break (min)' },
};

function shownPay({ isOpen, yen, line }: SheetRow): string {
  const shown = isOpen ? yen : line.application.approvedYen;
  return typeof shown === 'number' ? formatYen(shown) : '—';
}

interface Options {
  showsRoles: boolean;
  mayManage: boolean;
  mayRecord: boolean;
  showsClock: boolean;
  approve: (rows: SheetRow[]) => void;
}

/** Kept from one drawing to the next, since a roster can have hundreds of rows. */
export function useRosterColumns({
  showsRoles,
  mayManage,
  mayRecord,
  showsClock,
  approve,
}: Options) {
  const { language } = useLanguage();
  return useMemo((): (Column<SheetRow> | false)[] => {
    const nameCell = ({ line: { application }, isOpen, isTicked, tick }: SheetRow) => (
      <Group gap="sm" wrap="nowrap">
        {mayRecord && (
          <Checkbox
            aria-label={fullName(application.worker)}
            disabled={!isOpen}
            checked={isTicked}
            onChange={({ target }) => tick(target.checked)}
          />
        )}
        <TwoLines
          under={
            showsRoles && (
              <TextLink to="/attendance/$id" params={{ id: application.postingId }} fw={400}>
                {application.posting.title}
              </TextLink>
            )
          }
        >
          <WorkerCell worker={application.worker} on={application.posting.date} />
        </TwoLines>
      </Group>
    );
    return [
      { header: COMMON.worker[language], cell: nameCell },
      showsClock && {
        header: TEXT.clock[language],
        cell: (row) => <ClockCell application={row.line.application} mayRecord={mayManage} />,
      },
      {
        header: TEXT.hours[language],
        cell: (row) => <HoursCell row={row} isEditable={mayRecord} />,
      },
      { header: COMMON.pay[language], kind: 'figure', cell: (row) => <b>{shownPay(row)}</b> },
      { header: COMMON.status[language], cell: (row) => <RowStatus row={row} /> },
      mayRecord && {
        header: COMMON.actions[language],
        kind: 'actions',
        cell: (row) => <RowActions row={row} onApprove={() => approve([row])} />,
      },
    ];
  }, [showsRoles, mayManage, mayRecord, showsClock, approve, language]);
}
