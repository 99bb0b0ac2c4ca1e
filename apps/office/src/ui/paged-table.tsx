import { Button, Table, Text, VisuallyHidden } from '@mantine/core';
import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import type { Paged } from '../data/use-paged.ts';
import { useLanguage } from '../i18n/language.ts';
import classes from './paged-table.module.css';
import { QueryView } from './query-view.tsx';

const MORE = { ja: 'さらに表示', en: 'Show more' };
const ROWS_AT_FIRST = 100;

export interface Column<Item> {
  header: string;
  cell: (item: Item) => ReactNode;
  /** A figure is set to the right. Actions are too, and their header is not drawn. */
  kind?: 'figure' | 'actions';
}

interface Layout<Item> {
  keyOf: (item: Item) => string;
  columns: (Column<Item> | false)[];
}

function Row<Item>({ item, columns }: { item: Item } & Pick<Layout<Item>, 'columns'>) {
  const shown = columns.filter((column) => column !== false);
  return (
    <Table.Tr>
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
  );
}

/** While a long table keeps the same `columns`, only a row whose item changes is drawn again. */
const KeptRow = memo(Row) as typeof Row;

/** Of more rows than this, those in sight are painted without waiting for the rest. */
const MANY_ROWS = 50;
const ROWS_IN_SIGHT = 8;

function Rows<Item>({ items, keyOf, columns }: { items: Item[] } & Layout<Item>) {
  const count = useDeferredValue(Infinity, items.length > MANY_ROWS ? ROWS_IN_SIGHT : Infinity);
  return items
    .slice(0, count)
    .map((item) => <KeptRow key={keyOf(item)} item={item} columns={columns} />);
}

function ItemTable<Item>({ items, keyOf, columns }: Layout<Item> & { items: Item[] }) {
  const shown = columns.filter((column) => column !== false);
  return (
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
        <Rows items={items} keyOf={keyOf} columns={columns} />
      </Table.Tbody>
    </Table>
  );
}

function MoreButton(button: { loading?: boolean; onClick: () => unknown }) {
  const { t } = useLanguage();
  return (
    <Button variant="subtle" {...button}>
      {t(MORE)}
    </Button>
  );
}

export const NextPageButton = ({ query }: Pick<Paged<unknown>, 'query'>) =>
  query.hasNextPage && (
    <MoreButton loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()} />
  );

/** For a list that is all at hand, and may be too long to draw at once. */
export function LongTable<Item>({ items, ...layout }: Layout<Item> & { items: Item[] }) {
  const [count, setCount] = useState(ROWS_AT_FIRST);
  return (
    <>
      <ItemTable items={items.slice(0, count)} {...layout} />
      {items.length > count && <MoreButton onClick={() => setCount(count * 2)} />}
    </>
  );
}

interface Props<Item> extends Layout<Item> {
  list: Paged<Item>;
  /** What to say when there is nothing. */
  empty: string;
}

export function PagedTable<Item>({ list: { query, items }, empty, ...layout }: Props<Item>) {
  return (
    <QueryView query={query}>
      {() => (
        <>
          {items.length > 0 ? (
            <ItemTable items={items} {...layout} />
          ) : (
            <Text c="dimmed" ta="center" py="lg">
              {empty}
            </Text>
          )}
          <NextPageButton query={query} />
        </>
      )}
    </QueryView>
  );
}
