import type { WaitlistPlace } from '@single-shift/api-client';
import { router } from 'expo-router';
import { PlaceInLine } from '../../components/place-in-line';
import { ShiftSummary } from '../../components/shift-summary';
import { Card } from '../../ui/card';
import { Tappable } from '../../ui/tappable';
import { space } from '../../ui/theme';

export function Waiting({ entries }: { entries: WaitlistPlace[] }) {
  return entries.map((entry) => (
    <Card key={entry.postingId}>
      <Tappable
        role="link"
        onPress={() => router.push(`/postings/${entry.postingId}`)}
        style={{ gap: space.sm }}
      >
        <ShiftSummary posting={entry.posting} />
      </Tappable>
      <PlaceInLine entry={entry} />
    </Card>
  ));
}
