import { prefectureName } from '@single-shift/words';
import { useState } from 'react';
import { PrefectureSheet } from '../../components/prefecture-sheet';
import { Screen } from '../../components/screen';
import { changeFilters } from '../../data/local-state';
import { useFilters, useSearch } from '../../data/postings';
import { canShowMap } from '../../device/pin-map';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Chip } from '../../ui/chip';
import { ListIcon, MapIcon, MapPinIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { space } from '../../ui/theme';
import { FilterChips } from './filter-chips';
import { ResultsList } from './results-list';
import { ResultsMap } from './results-map';
import { SearchDays } from './search-days';

const TEXT = {
  map: { ja: '地図', en: 'Map' },
  list: { ja: '一覧', en: 'List' },
  mapArea: { ja: '地図の範囲', en: 'Map area' },
};

function PlaceChip() {
  const { t, language } = useLanguage();
  const { prefecture, south } = useFilters();
  const [isPicking, setIsPicking] = useState(false);
  const isMapArea = south !== undefined;
  const anywhere = t(isMapArea ? TEXT.mapArea : COMMON.allPrefectures);
  return (
    <>
      <Chip
        icon={MapPinIcon}
        label={prefecture ? prefectureName(prefecture, language) : anywhere}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PrefectureSheet
          value={isMapArea ? undefined : (prefecture ?? null)}
          onPick={(picked) =>
            changeFilters({ prefecture: picked, area: undefined, bounds: undefined })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function SearchScreen() {
  const { t } = useLanguage();
  const filters = useFilters();
  const [showsMap, setShowsMap] = useState(false);
  const actions = (
    <>
      <PlaceChip />
      {canShowMap && (
        <Chip
          icon={showsMap ? ListIcon : MapIcon}
          label={t(showsMap ? TEXT.list : TEXT.map)}
          onPress={() => setShowsMap(!showsMap)}
        />
      )}
    </>
  );
  return (
    <Screen root list title={t(COMMON.search)} actions={actions} source={useSearch(filters)}>
      <Column gap="sm" style={{ paddingHorizontal: space.lg }}>
        <SearchDays search={filters} />
        <FilterChips />
      </Column>
      {showsMap ? <ResultsMap search={filters} /> : <ResultsList search={filters} />}
    </Screen>
  );
}
