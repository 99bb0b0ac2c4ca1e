import { type SavedFilters, savedFiltersOf } from '@single-shift/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useViewer } from '../data/me';
import { useFilters } from '../data/postings';
import { useSavedAs, useSaveSearch } from '../data/saved-searches';
import { COMMON } from '../i18n/common';
import { useLanguage } from '../i18n/language';
import { describeSearch, HOW_ALERTS_COME } from '../i18n/search';
import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Card } from '../ui/card';
import { BellIcon, BellRingIcon } from '../ui/icons';
import { Text } from '../ui/text';
import { ConfirmSheet } from './confirm-sheet';

const TEXT = {
  save: { ja: 'この条件の新着を通知', en: 'Alert me to new matches' },
  saved: { ja: 'この条件は通知オン', en: 'Alerts are on for this search' },
  noMap: {
    ja: '居場所が分からないよう、地図の範囲は保存しません。',
    en: 'The map area is left out, since it could tell where you are.',
  },
};

interface SheetProps {
  filters: SavedFilters;
  leavesMapOut: boolean;
  onClose: () => void;
}

function SaveSheet({ filters, leavesMapOut, onClose }: SheetProps) {
  const { t, language } = useLanguage();
  const save = useSaveSearch(filters);
  return (
    <ConfirmSheet title={t(TEXT.save)} action={t(COMMON.save)} write={save} onClose={onClose}>
      <Card>
        <Text bold>{describeSearch(filters, language)}</Text>
      </Card>
      {leavesMapOut && <Callout text={t(TEXT.noMap)} />}
      <Text quiet>{t(HOW_ALERTS_COME)}</Text>
    </ConfirmSheet>
  );
}

/** Saves the filters that Search now has. */
export function SaveSearchButton() {
  const { t } = useLanguage();
  const [isAsking, setIsAsking] = useState(false);
  const search = useFilters();
  const prefecture = useViewer().data?.prefecture;
  const isMapArea = 'south' in search;
  const filters = savedFiltersOf(isMapArea ? { ...search, prefecture } : search);
  const isSaved = useSavedAs(filters) !== undefined;
  return (
    <>
      <Button
        kind="link"
        icon={isSaved ? BellRingIcon : BellIcon}
        label={t(isSaved ? TEXT.saved : TEXT.save)}
        onPress={() => (isSaved ? router.push('/alerts') : setIsAsking(true))}
      />
      {isAsking && (
        <SaveSheet filters={filters} leavesMapOut={isMapArea} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
