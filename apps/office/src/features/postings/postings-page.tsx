import { Group, TextInput } from '@mantine/core';
import { addDays, dayOf } from '@single-shift/rules';
import { fieldName, POSTING_STATUS_LABELS } from '@single-shift/words';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { ListActions } from './list-actions.tsx';
import { PostingTable } from '../../components/posting-table.tsx';
import { useNow } from '../../data/clock.ts';
import { usePostings } from '../../data/postings.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FilterChips } from '../../ui/filters.tsx';
import { Page, Section } from '../../ui/page.tsx';

const VIEWS = { ...POSTING_STATUS_LABELS, upcoming: COMMON.upcoming, past: COMMON.past };
const NONE = { ja: '該当する求人はありません。', en: 'No postings here.' };

export function PostingsPage() {
  const { t, language } = useLanguage();
  const now = useNow();
  const { show = 'upcoming', date } = useSearch({ from: '/postings' });
  const navigate = useNavigate({ from: '/postings' });
  const today = dayOf(now);
  const filters = {
    upcoming: { dateFrom: today },
    draft: { publication: 'draft' },
    closed: { publication: 'closed', dateFrom: today },
    past: { dateTo: addDays(today, -1), latestFirst: true },
  } as const;
  const postings = usePostings({ ...filters[show], ...(date && { dateFrom: date, dateTo: date }) });
  return (
    <Page title={t(PAGES.postings)} actions={<ListActions showing="list" />}>
      <Group justify="space-between">
        <FilterChips
          options={['upcoming', 'draft', 'closed', 'past']}
          labelOf={(each) => t(VIEWS[each])}
          value={show}
          onChange={(each) => navigate({ search: { show: each, date } })}
        />
        <TextInput
          type="date"
          aria-label={fieldName('date', language)}
          defaultValue={date}
          onChange={({ target }) =>
            navigate({ search: { show, date: target.value || undefined }, replace: true })
          }
        />
      </Group>
      <Section>
        <PostingTable list={postings} empty={t(NONE)} />
      </Section>
    </Page>
  );
}
