import { Progress } from '@mantine/core';
import type { StaffPosting } from '@single-shift/api-client';
import { formatYen } from '@single-shift/words';
import type { Paged } from '../data/use-paged.ts';
import { COMMON } from '../i18n/common.ts';
import { useLanguage } from '../i18n/language.ts';
import { TwoLines } from '../ui/page.tsx';
import { PagedTable } from '../ui/paged-table.tsx';
import { PostingCell } from './posting-cell.tsx';
import { PostingTag } from './status-tags.tsx';

const TEXT = {
  filled: { ja: '充足', en: 'Filled' },
  waiting: (count: number) => ({ ja: `うち回答待ち ${count}名`, en: `${count} of them waiting` }),
};

interface Props {
  list: Paged<StaffPosting>;
  empty: string;
  to?: Parameters<typeof PostingCell>[0]['to'];
}

export function PostingTable({ list, empty, to }: Props) {
  const { t } = useLanguage();
  return (
    <PagedTable
      list={list}
      empty={empty}
      keyOf={(posting) => posting.id}
      columns={[
        { header: t(COMMON.shift), cell: (posting) => <PostingCell posting={posting} to={to} /> },
        {
          header: t(TEXT.filled),
          cell: ({ filled, slots, waitingCount }) => (
            <TwoLines under={waitingCount > 0 && t(TEXT.waiting(waitingCount))}>
              {`${filled} / ${slots}`}
              <Progress aria-hidden size="sm" w={96} value={(filled / slots) * 100} />
            </TwoLines>
          ),
        },
        {
          header: t(COMMON.pay),
          kind: 'figure',
          cell: (posting) => <b>{formatYen(posting.estimatedYen)}</b>,
        },
        { header: t(COMMON.status), cell: (posting) => <PostingTag status={posting.status} /> },
      ]}
    />
  );
}
