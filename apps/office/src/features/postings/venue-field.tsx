import { useState } from 'react';
import { useVenues } from '../../data/venues.ts';
import { useLanguage } from '../../i18n/language.ts';
import { type Option, SearchField } from '../../ui/search-field.tsx';

const NOT_FOUND = {
  ja: '見つかりません。先に「会場」で登録してください。',
  en: 'Not found. Add it under Venues first.',
};

export function VenueField({ initial }: { initial?: Option }) {
  const { t } = useLanguage();
  const [q, setQ] = useState<string>();
  const found = useVenues(q).items.map((venue) => ({ value: venue.id, label: venue.name }));
  return (
    <SearchField
      name="venueId"
      initial={initial}
      found={found}
      notFound={t(NOT_FOUND)}
      onSearch={setQ}
    />
  );
}
