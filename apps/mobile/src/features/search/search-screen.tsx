import type { Day } from '@single-shift/rules';
import { fieldName, prefectureName } from '@single-shift/words';
import { useMemo, useState } from 'react';
import { DateStrip } from '../../components/date-strip';
import { PagedList } from '../../components/paged-list';
import { PostingCard } from '../../components/posting-card';
import { PrefectureSheet } from '../../components/prefecture-sheet';
import { Screen } from '../../components/screen';
import { changeFilters } from '../../data/local-state';
import { itemsOf } from '../../data/paging';
import { useFilters, useSearch } from '../../data/postings';
import { canShowMap } from '../../device/pin-map';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { ListIcon, MapIcon, MapPinIcon, SearchIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Placeholder } from '../../ui/placeholder';
import { space } from '../../ui/theme';
import { FilterChips } from './filter-chips';
import { CLEAR, clearFilters } from './filters';
import { ResultsMap } from './results-map';

const TEXT = {
  map: { ja: '地図', en: 'Map' },
  list: { ja: '一覧', en: 'List' },
  none: { ja: '条件に合うシフトがありません', en: 'No shifts match' },
  widen: {
    ja: '日付や条件、都道府県を変えてみてください。',
    en: 'Try another day, fewer filters or another prefecture.',
  },
  more: { ja: 'さらに地図に表示', en: 'Show more on the map' },
};

export function SearchScreen() {
  const { t, language } = useLanguage();
  const filters = useFilters();
  const results = useSearch(filters);
  const postings = useMemo(() => itemsOf(results.data), [results.data]);
  const [showsMap, setShowsMap] = useState(false);
  const [isPickingPrefecture, setIsPickingPrefecture] = useState(false);
  const { dateFrom, dateTo, prefecture } = filters;

  function toggleDay(day: Day): void {
    const only = dateFrom === day && dateTo === day ? undefined : day;
    changeFilters({ dateFrom: only, dateTo: only });
  }
  const actions = (
    <>
      <Chip
        icon={MapPinIcon}
        label={prefecture ? prefectureName(prefecture, language) : t(COMMON.allPrefectures)}
        onPress={() => setIsPickingPrefecture(true)}
      />
      {canShowMap && (
        <Chip
          icon={showsMap ? ListIcon : MapIcon}
          label={t(showsMap ? TEXT.list : TEXT.map)}
          onPress={() => setShowsMap(!showsMap)}
        />
      )}
    </>
  );
  const empty = (
    <Placeholder icon={SearchIcon} title={t(TEXT.none)} body={t(TEXT.widen)}>
      <Button kind="secondary" label={t(CLEAR)} onPress={clearFilters} />
    </Placeholder>
  );
  return (
    <Screen root list title={t(COMMON.search)} actions={actions} source={results}>
      <Column gap="sm" style={{ paddingHorizontal: space.lg }}>
        <DateStrip
          label={fieldName('date', language)}
          from={dateFrom}
          to={dateTo}
          onPress={toggleDay}
        />
        <FilterChips />
      </Column>
      {showsMap && postings.length > 0 ? (
        <ResultsMap postings={postings}>
          {results.hasNextPage && (
            <Button
              kind="link"
              label={t(TEXT.more)}
              busy={results.isFetchingNextPage}
              onPress={results.fetchNextPage}
            />
          )}
        </ResultsMap>
      ) : (
        <PagedList
          key={JSON.stringify(filters)}
          query={results}
          keyOf={(posting) => posting.id}
          empty={empty}
        >
          {(posting) => <PostingCard posting={posting} />}
        </PagedList>
      )}
      {isPickingPrefecture && (
        <PrefectureSheet
          value={prefecture ?? null}
          onPick={(picked) => changeFilters({ prefecture: picked, area: undefined })}
          onClose={() => setIsPickingPrefecture(false)}
        />
      )}
    </Screen>
  );
}
