import { SimpleGrid } from '@mantine/core';
import { trainingSessionForm } from '@single-shift/rules';
import {
  describeSession,
  fieldName,
  prefectureName,
  TRAINING_STATUS_LABELS,
} from '@single-shift/words';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { CategoryField } from '../../components/category-field.tsx';
import { PrefectureField } from '../../components/prefecture-field.tsx';
import { useMay } from '../../data/session.ts';
import { createSession, useSessions } from '../../data/training.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FilterChips } from '../../ui/filters.tsx';
import { FormDialog } from '../../ui/form-dialog.tsx';
import { LongTextField, NumberField, TextField } from '../../ui/inputs.tsx';
import { TextLink } from '../../ui/links.tsx';
import { Page, Section, TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Tag } from '../../ui/tag.tsx';

const TEXT = {
  add: { ja: '研修を追加', en: 'Add session' },
  seats: { ja: '予約 / 定員', en: 'Booked / capacity' },
  none: { ja: '研修はありません。', en: 'No sessions here.' },
};

function AddSession() {
  const { t } = useLanguage();
  return (
    <FormDialog
      label={t(TEXT.add)}
      action={t(COMMON.save)}
      button={{}}
      wide
      schema={trainingSessionForm}
      defaults={{ durationMinutes: '120' }}
      send={createSession}
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }} verticalSpacing="sm">
        <CategoryField />
        <NumberField name="capacity" />
        <TextField name="startsAt" type="datetime-local" />
        <NumberField name="durationMinutes" rightSection={t(COMMON.minutes)} />
        <PrefectureField />
        <TextField name="place" />
      </SimpleGrid>
      <LongTextField name="notes" />
    </FormDialog>
  );
}

export function SessionsPage() {
  const { t, language } = useLanguage();
  const may = useMay();
  const { show = 'upcoming' } = useSearch({ from: '/training' });
  const navigate = useNavigate({ from: '/training' });
  return (
    <Page title={t(PAGES.training)} actions={may('coordinator') && <AddSession />}>
      <FilterChips
        options={['upcoming', 'past']}
        labelOf={(each) => t(COMMON[each])}
        value={show}
        onChange={(each) => navigate({ search: { show: each } })}
      />
      <Section>
        <PagedTable
          list={useSessions(show === 'past')}
          empty={t(TEXT.none)}
          keyOf={(session) => session.id}
          columns={[
            {
              header: t(PAGES.training),
              cell: (session) => (
                <TwoLines under={describeSession(session, language).when}>
                  <TextLink to="/training/$id" params={{ id: session.id }}>
                    {describeSession(session, language).title}
                  </TextLink>
                </TwoLines>
              ),
            },
            {
              header: fieldName('place', language),
              cell: ({ place, prefecture }) => (
                <TwoLines under={prefectureName(prefecture, language)}>{place}</TwoLines>
              ),
            },
            {
              header: t(TEXT.seats),
              cell: ({ cancelled, booked, capacity }) =>
                cancelled ? (
                  <Tag tone="plain">{t(TRAINING_STATUS_LABELS.cancelled)}</Tag>
                ) : (
                  `${booked} / ${capacity}`
                ),
            },
          ]}
        />
      </Section>
    </Page>
  );
}
