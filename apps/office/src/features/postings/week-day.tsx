import { ColorSwatch, Group, Progress, Text, Title } from '@mantine/core';
import type { StaffPosting } from '@single-shift/api-client';
import type { Day } from '@single-shift/rules';
import { formatHours } from '@single-shift/words';
import { Link } from '@tanstack/react-router';
import { FILL_LABELS, fillOf } from '../../components/fill.ts';
import { PostingTag } from '../../components/status-tags.tsx';
import { usePostings } from '../../data/postings.ts';
import { useLanguage } from '../../i18n/language.ts';
import { TextLink } from '../../ui/links.tsx';
import { NextPageButton } from '../../ui/paged-table.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import classes from './week.module.css';

const NONE = { ja: '求人なし', en: 'No postings' };

const PARTS = [
  ['confirmed', 'var(--info-text)'],
  ['waiting', 'var(--mantine-color-orange-5)'],
] as const;

export function FillLegend() {
  const { t } = useLanguage();
  return (
    <Group gap="md" fz="xs" aria-hidden>
      {PARTS.map(([part, color]) => (
        <Group key={part} gap={4}>
          <ColorSwatch size={10} color={color} withShadow={false} />
          {t(FILL_LABELS[part])}
        </Group>
      ))}
    </Group>
  );
}

function PostingCard({ posting }: { posting: StaffPosting }) {
  const { t, language } = useLanguage();
  const fill = fillOf([posting]);
  return (
    <Link to="/postings/$id" params={{ id: posting.id }} className={classes.posting}>
      <Group gap={4} justify="space-between">
        <span>{formatHours(posting, language)}</span>
        <b>{`${fill.confirmed}/${fill.slots}`}</b>
      </Group>
      <Text span inherit fw={700} truncate title={posting.title}>
        {posting.title}
      </Text>
      <Text span inherit c="dimmed" truncate>
        {posting.venueName}
      </Text>
      <Progress.Root aria-hidden size="sm" my={2}>
        {PARTS.map(([part, color]) => (
          <Progress.Section
            key={part}
            withAria={false}
            color={color}
            value={(fill[part] / fill.slots) * 100}
          />
        ))}
      </Progress.Root>
      {fill.waiting > 0 && <span>{`${t(FILL_LABELS.waiting)} ${fill.waiting}`}</span>}
      {['draft', 'closed'].includes(posting.status) && <PostingTag status={posting.status} />}
    </Link>
  );
}

function Roles({ roles }: { roles: StaffPosting[] }) {
  const [first] = roles;
  const cards = roles.map((posting) => <PostingCard key={posting.id} posting={posting} />);
  if (!first?.eventName) return cards;
  const { confirmed, slots } = fillOf(roles);
  return (
    <div className={classes.event}>
      <TextLink to="/postings/$id/event" params={{ id: first.id }} px={4}>
        {`${first.eventName} ${confirmed}/${slots}`}
      </TextLink>
      {cards}
    </div>
  );
}

export function WeekDay({ day, title, isToday }: { day: Day; title: string; isToday: boolean }) {
  const { t } = useLanguage();
  const { query, items } = usePostings({ dateFrom: day, dateTo: day, limit: 50 });
  const eventsFirst = items.toSorted((a, b) => Number(!a.eventName) - Number(!b.eventName));
  const events = Map.groupBy(eventsFirst, ({ id, venueId, eventName }) =>
    eventName ? venueId + eventName : id,
  );
  const free = `${t(FILL_LABELS.free)} ${fillOf(items).free}${query.hasNextPage ? '+' : ''}`;
  return (
    <section aria-label={title} className={classes.day}>
      <header aria-current={isToday && 'date'}>
        <Title order={2} fz="sm">
          {title}
        </Title>
        {query.isSuccess && (items.length > 0 ? free : t(NONE))}
      </header>
      <QueryView query={query}>
        {() => [...events].map(([key, roles]) => <Roles key={key} roles={roles} />)}
      </QueryView>
      <NextPageButton query={query} />
    </section>
  );
}
