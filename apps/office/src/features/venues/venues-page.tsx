import { Group, SimpleGrid } from '@mantine/core';
import { venueEditForm, venueForm } from '@single-shift/rules';
import { dotted, fieldName, prefectureName } from '@single-shift/words';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { PrefectureField } from '../../components/prefecture-field.tsx';
import { useMay } from '../../data/session.ts';
import { createVenue, editVenue, useVenues } from '../../data/venues.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { announce } from '../../ui/action-button.tsx';
import { SearchBox } from '../../ui/filters.tsx';
import { FormDialog } from '../../ui/form-dialog.tsx';
import { TextField } from '../../ui/inputs.tsx';
import { Page, Section, TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { PositionField } from './position-field.tsx';

const TEXT = {
  add: { ja: '会場を追加', en: 'Add venue' },
  search: { ja: '会場名でさがす', en: 'Search by name' },
  none: {
    ja: '会場がありません。求人を作る前に追加してください。',
    en: 'No venues here. Add one before making a posting.',
  },
};

const VenueFields = () => (
  <>
    <SimpleGrid cols={{ base: 1, sm: 2 }} verticalSpacing="sm">
      <TextField name="name" data-autofocus />
      <TextField name="employerName" />
      <PrefectureField />
      <TextField name="area" />
      <TextField name="address" />
      <TextField name="nearestStation" />
    </SimpleGrid>
    <PositionField />
  </>
);

export function VenuesPage() {
  const { t, language } = useLanguage();
  const mayEdit = useMay()('coordinator');
  const { q } = useSearch({ from: '/venues' });
  const navigate = useNavigate({ from: '/venues' });
  const dialog = {
    wide: true,
    schema: venueForm,
    action: t(COMMON.save),
    onDone: () => announce(t(COMMON.saved)),
  };
  const addButton = mayEdit && (
    <FormDialog {...dialog} label={t(TEXT.add)} button={{}} defaults={{}} send={createVenue}>
      <VenueFields />
    </FormDialog>
  );
  return (
    <Page title={t(PAGES.venues)} actions={addButton}>
      <SearchBox
        label={t(TEXT.search)}
        value={q}
        onChange={(text) => navigate({ search: { q: text }, replace: true })}
      />
      <Section>
        <PagedTable
          list={useVenues(q)}
          empty={t(TEXT.none)}
          keyOf={(venue) => venue.id}
          columns={[
            {
              header: fieldName('venueName', language),
              cell: (venue) => (
                <TwoLines under={venue.employerName}>
                  <b>{venue.name}</b>
                </TwoLines>
              ),
            },
            {
              header: fieldName('area', language),
              cell: (venue) => dotted(prefectureName(venue.prefecture, language), venue.area),
            },
            {
              header: fieldName('address', language),
              cell: (venue) => <TwoLines under={venue.nearestStation}>{venue.address}</TwoLines>,
            },
            mayEdit && {
              header: t(COMMON.actions),
              kind: 'actions',
              cell: (venue) => (
                <Group>
                  <FormDialog
                    {...dialog}
                    label={t(COMMON.edit)}
                    title={venue.name}
                    schema={venueEditForm}
                    defaults={venue}
                    send={(values) => editVenue(venue.id, values)}
                  >
                    <VenueFields />
                  </FormDialog>
                </Group>
              ),
            },
          ]}
        />
      </Section>
    </Page>
  );
}
