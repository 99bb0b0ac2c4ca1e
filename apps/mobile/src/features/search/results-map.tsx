import type { Posting } from '@single-shift/api-client';
import type { Language } from '@single-shift/rules';
import { formatYen } from '@single-shift/words';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAgency } from '../../data/agency';
import { useLocalState } from '../../data/local-state';
import { type Search, useSearch, useVenuePins } from '../../data/postings';
import { boundsOf, frameOf } from '../../device/bounds';
import type { Pin } from '../../device/map-props';
import { PinMap } from '../../device/pin-map';
import { useLanguage } from '../../i18n/language';
import { Chip } from '../../ui/chip';
import { SearchIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { type Cluster, clustersOf, type Venue } from './clusters';
import { searchWithin, useOrder } from './filters';
import { ResultsList } from './results-list';
import { useCamera } from './use-camera';

const TEXT = {
  here: { ja: 'このエリアでさがす', en: 'Search this area' },
  venues: (count: number) => ({ ja: `${count}か所`, en: `${count} venues` }),
  partial: {
    ja: '会場の一部を表示中です。拡大してさがし直せます。',
    en: 'Only some venues are shown. Zoom in and search again.',
  },
};

function pinOf({ id, lat, lng, venues }: Cluster, language: Language): Pin {
  const [venue, another] = venues;
  if (venue && !another)
    return { id, lat, lng, title: venue.venueName, label: formatYen(venue.hourlyYen) };
  const title = TEXT.venues(venues.length)[language];
  return { id, lat, lng, title, label: title, isCluster: true };
}

/** The list's venues too: they are there at once and offline, and the server stops at a hundred. */
const venuesOf = (listed: Posting[] = [], pinned: Venue[] = []): Venue[] => [
  ...new Map([...listed, ...pinned].map((venue) => [venue.venueId, venue])).values(),
];

/** Venues in one building never come apart, so a cluster's shifts are listed together. */
const placeOf = ({ id, venues }: Cluster): Search =>
  venues.length > 1 ? boundsOf(venues) : { venueId: id };

/** Below the map are the shifts of the pin that was tapped, or else all of them. */
export function ResultsMap({ search }: { search: Search }) {
  const { t, language } = useLanguage();
  const tiles = useAgency().data?.mapTiles;
  const bounds = useLocalState((state) => state.filters.bounds);
  const listed = useSearch(search).data?.pages[0]?.items;
  const pinned = useVenuePins(search).data;
  const venues = useMemo(() => venuesOf(listed, pinned?.items), [listed, pinned]);

  const framed = useOrder().order === 'distance' ? listed : venues;
  const camera = useCamera(bounds ?? (framed?.length ? frameOf(framed) : undefined));
  const clusters = useMemo(() => clustersOf(venues, camera.zoom), [venues, camera.zoom]);
  const pins = useMemo(() => clusters.map((each) => pinOf(each, language)), [clusters, language]);

  const [tappedId, setTappedId] = useState<string>();
  const selected = clusters.find(({ id }) => id === tappedId);
  function select(id: string): void {
    const cluster = clusters.find((each) => each.id === id);
    if (cluster?.splitZoom) camera.zoomTo(cluster, cluster.splitZoom);
    setTappedId(id === tappedId && !cluster?.splitZoom ? undefined : id);
  }

  return (
    <>
      <View style={styles.map} onLayout={(event) => camera.onResize(event.nativeEvent.layout)}>
        {tiles && (
          <PinMap
            pins={pins}
            frame={camera.frame}
            selectedId={selected?.id}
            onSelect={select}
            onMove={camera.onMove}
            tiles={tiles}
          />
        )}
        {camera.hasMoved && (
          <Chip icon={SearchIcon} label={t(TEXT.here)} onPress={() => searchWithin(camera.view)} />
        )}
      </View>
      {pinned?.more && (
        <Text size="small" quiet center>
          {t(TEXT.partial)}
        </Text>
      )}
      <Column style={{ flex: 2 }}>
        <ResultsList search={{ ...search, ...(selected && placeOf(selected)) }} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 3,
    alignItems: 'center',
    marginHorizontal: space.lg,
    paddingTop: space.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
