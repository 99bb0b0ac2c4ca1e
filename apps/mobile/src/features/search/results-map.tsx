import type { Posting } from '@single-shift/api-client';
import { formatYen } from '@single-shift/words';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { PostingCard } from '../../components/posting-card';
import { useAgency } from '../../data/agency';
import type { Pin } from '../../device/map-props';
import { PinMap } from '../../device/pin-map';
import { Column } from '../../ui/layout';
import { radius, space } from '../../ui/theme';

/** One pin a venue, showing the pay of its first shift. */
function pinsOf(postings: Posting[]): Pin[] {
  const firsts = postings.filter(
    (posting, index) => postings.findIndex(({ venueId }) => venueId === posting.venueId) === index,
  );
  return firsts.map(({ venueId: id, venueName: title, lat, lng, estimatedYen }) => ({
    id,
    title,
    lat,
    lng,
    label: formatYen(estimatedYen),
  }));
}

/** Below the map are the chosen venue's shifts, and then `children`. */
export function ResultsMap({ postings, children }: { postings: Posting[]; children: ReactNode }) {
  const tiles = useAgency().data?.mapTiles;
  const pins = useMemo(() => pinsOf(postings), [postings]);
  const [tappedId, setTappedId] = useState<string>();
  const selected = pins.find((pin) => pin.id === tappedId) ?? pins[0];
  return (
    <Column fill style={{ paddingHorizontal: space.lg }}>
      <View style={{ flex: 3, borderRadius: radius.card, overflow: 'hidden' }}>
        {tiles && (
          <PinMap pins={pins} selectedId={selected?.id} onSelect={setTappedId} tiles={tiles} />
        )}
      </View>
      <ScrollView
        key={selected?.id}
        style={{ flex: 2 }}
        contentContainerStyle={{ gap: space.md, paddingBottom: space.lg }}
      >
        {postings
          .filter((posting) => posting.venueId === selected?.id)
          .map((posting) => (
            <PostingCard key={posting.id} posting={posting} />
          ))}
        {children}
      </ScrollView>
    </Column>
  );
}
