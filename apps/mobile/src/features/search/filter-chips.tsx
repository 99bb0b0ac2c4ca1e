import { CATEGORY_LABELS, fieldName } from '@single-shift/words';
import { useState } from 'react';
import { changeFilters } from '../../data/local-state';
import { useFilters } from '../../data/postings';
import { useLanguage } from '../../i18n/language';
import { Chip, Strip } from '../../ui/chip';
import { SlidersHorizontalIcon, XIcon } from '../../ui/icons';
import { FilterSheet } from './filter-sheet';
import { FILTERS, FLAGS, payFloor } from './filters';

export function FilterChips() {
  const { t, language } = useLanguage();
  const filters = useFilters();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = {
    minHourlyYen: filters.minHourlyYen && t(payFloor(filters.minHourlyYen)),
    category: filters.category && t(CATEGORY_LABELS[filters.category]),
    area: filters.area,
  };
  return (
    <>
      <Strip label={t(FILTERS)}>
        <Chip icon={SlidersHorizontalIcon} label={t(FILTERS)} onPress={() => setIsOpen(true)} />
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
      {isOpen && <FilterSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
