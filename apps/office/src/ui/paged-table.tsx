import { Button, Table, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Paged } from '../data/use-paged.ts';
import { useLanguage } from '../i18n/language.ts';
import classes from './paged-table.module.css';
import { QueryView } from './query-view.tsx';

const MORE = { ja: 'さらに表示', en: 'Show more' };

export interface Column<Item> {
  header: string;
  cell: (item: Item) => ReactNode;
  /** A figure is set to the right. Actions are too, and their header is not drawn. */
  kind?: 'figure' | 'actions';
}

interface Props<Item> {
  list: Paged<Item>;
  keyOf: (item: Item) => string;
  columns: (Column<Item> | false)[];
  /** What to say when there is nothing. */
  empty: string;
}

export function PagedTable<Item>({ list: { query, items }, keyOf, columns, empty }: Props<Item>) {
  const { t } = useLanguage();
  const shown = columns.filter((column) => column !== false);
  const table = (
    <Table className={classes.table} verticalSpacing="xs">
      <Table.Thead>
        <Table.Tr>
          {shown.map(({ header, kind }) => (
            <Table.Th key={header} c="dimmed" fz="xs" className={kind && classes[kind]}>
              {kind === 'actions' ? <VisuallyHidden>{header}</VisuallyHidden> : header}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {items.map((item) => (
          <Table.Tr key={keyOf(item)}>
            {shown.map(({ header, cell, kind }, index) => (
              <Table.Td
                key={header}
                className={kind && classes[kind]}
                data-label={index === 0 || kind === 'actions' ? undefined : header}
              >
                {cell(item)}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
  return (
    <QueryView query={query}>
      {() => (
        <>
          {items.length > 0 ? (
            table
          ) : (
            <Text c="dimmed" ta="center" py="lg">
              {empty}
            </Text>
          )}
          {query.hasNextPage && (
            <Button
              variant="subtle"
              loading={query.isFetchingNextPage}
              onClick={() => query.fetchNextPage()}
            >
              {t(MORE)}
            </Button>
          )}
        </>
      )}
    </QueryView>
  );
}
