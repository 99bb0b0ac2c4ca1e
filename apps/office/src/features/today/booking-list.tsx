import { Group } from '@mantine/core';
import type { StaffApplication } from '@single-shift/api-client';
import type { ReactNode } from 'react';
import { PhoneLink } from '../../components/phone-link.tsx';
import { PostingCell } from '../../components/posting-cell.tsx';
import { WorkerCell } from '../../components/worker-cell.tsx';
import { useMay } from '../../data/session.ts';
import type { Paged } from '../../data/use-paged.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Section } from '../../ui/page.tsx';
import { type Column, PagedTable } from '../../ui/paged-table.tsx';

interface Props<Item> {
  title: string;
  list: Paged<Item>;
  /** Without these words, a list with nobody on it is not drawn. */
  empty?: string;
  applicationOf: (item: Item) => StaffApplication;
  detail?: Column<Item>;
  actions: (item: Item) => ReactNode;
}

/** People to get in touch with, and their numbers. */
export function BookingList<Item extends { id: string }>({
  title,
  list,
  empty = '',
  applicationOf,
  detail,
  actions,
}: Props<Item>) {
  const { t } = useLanguage();
  const may = useMay();
  if (list.items.length === 0 && !empty) return null;
  return (
    <Section title={title}>
      <PagedTable
        list={list}
        empty={empty}
        keyOf={({ id }) => id}
        columns={[
          {
            header: t(COMMON.worker),
            cell: (item) => <WorkerCell worker={applicationOf(item).worker} />,
          },
          detail ?? false,
          {
            header: t(COMMON.shift),
            cell: (item) => <PostingCell posting={applicationOf(item).posting} />,
          },
          {
            header: t(COMMON.phone),
            cell: (item) => <PhoneLink phone={applicationOf(item).worker.phone} />,
          },
          may('coordinator') && {
            header: t(COMMON.actions),
            kind: 'actions',
            cell: (item) => (
              <Group gap={6} wrap="nowrap">
                {actions(item)}
              </Group>
            ),
          },
        ]}
      />
    </Section>
  );
}
