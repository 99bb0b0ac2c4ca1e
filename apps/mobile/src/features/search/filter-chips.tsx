import { CATEGORY_LABELS, fieldName } from '@single-shift/words';
import { memo, useState } from 'react';
import { changeFilters } from '../../data/local-state';
import { useFilters } from '../../data/postings';
import { useLanguage } from '../../i18n/language';
import { payFloor } from '../../i18n/search';
import { Chip, Strip } from '../../ui/chip';
import { SearchIcon, SlidersHorizontalIcon, XIcon } from '../../ui/icons';
import { FilterSheet } from './filter-sheet';
import { dayPartLabel, FILTERS, FLAGS, ORDER_LABELS } from './filters';
import { BY_WORDS, WordsSheet } from './words-sheet';

export const FilterChips = memo(function FilterChips() {
  const { t, language } = useLanguage();
  const filters = useFilters();
  const [sheet, setSheet] = useState<'filters' | 'words'>();
  const close = () => setSheet(undefined);
  const chosen = {
    words: filters.words,
    minHourlyYen: filters.minHourlyYen && t(payFloor(filters.minHourlyYen)),
    category: filters.category && t(CATEGORY_LABELS[filters.category]),
    area: filters.area,
    timeOfDay: filters.timeOfDay && t(dayPartLabel(filters.timeOfDay)),
    fitsFreeTime: filters.fitsFreeTime && fieldName('fitsFreeTime', language),
    order: filters.order && t(ORDER_LABELS[filters.order]),
  };
  return (
    <>
      <Strip label={t(FILTERS)}>
        <Chip icon={SearchIcon} accessibleName={t(BY_WORDS)} onPress={() => setSheet('words')} />
        <Chip icon={SlidersHorizontalIcon} label={t(FILTERS)} onPress={() => setSheet('filters')} />
        {Object.entries(chosen).map(([filter, label]) =>
          label ? (
            <Chip
              key={filter}
              selected
              icon={XIcon}
              label={label}
              onPress={() => changeFilters({ [filter]: undefined })}
            />
          ) : null,
        )}
        {FLAGS.map((flag) => (
          <Chip
            key={flag}
            role="checkbox"
            label={fieldName(flag, language)}
            selected={filters[flag]}
            onPress={() => changeFilters({ [flag]: !filters[flag] })}
          />
        ))}
      </Strip>
      {sheet === 'filters' && <FilterSheet onClose={close} />}
      {sheet === 'words' && <WordsSheet words={filters.words} onClose={close} />}
    </>
  );
});
