import { Select } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';
import { useVenues } from '../../data/venues.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useField } from '../../ui/inputs.tsx';

const NOT_FOUND = {
  ja: '見つかりません。先に「会場」で登録してください。',
  en: 'Not found. Add it under Venues first.',
};

interface Option {
  value: string;
  label: string;
}

/** Searches on the server, since an agency may have thousands of venues. */
export function VenueField({ initial }: { initial?: Option }) {
  const { t } = useLanguage();
  const { shared } = useField({ name: 'venueId' });
  const [chosen, setChosen] = useState(initial);
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(typed === chosen?.label ? '' : typed, 150);
  const found = useVenues(q || undefined).items.map((venue) => ({
    value: venue.id,
    label: venue.name,
  }));

  function choose(_id: string | null, option: Option | null): void {
    setChosen(option ?? undefined);
    shared.onChange(option?.value);
  }
  return (
    <Select
      {...shared}
      searchable
      allowDeselect={false}
      value={chosen?.value ?? null}
      data={chosen ? [chosen, ...found.filter(({ value }) => value !== chosen.value)] : found}
      filter={({ options }) => options}
      nothingFoundMessage={t(NOT_FOUND)}
      onSearchChange={setTyped}
      onChange={choose}
    />
  );
}
