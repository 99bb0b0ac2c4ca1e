import type { WaitlistPlace } from '@single-shift/api-client';
import { router } from 'expo-router';
import { PlaceInLine } from '../../components/place-in-line';
import { ShiftSummary } from '../../components/shift-summary';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Tappable } from '../../ui/tappable';
import { space } from '../../ui/theme';

const TAKE = { ja: '内容を見て応募する', en: 'See it and apply' };

export function WaitingCard({ entry }: { entry: WaitlistPlace }) {
  const { t } = useLanguage();
  const open = () => router.push(`/postings/${entry.postingId}`);
  return (
    <Card>
      <Tappable role="link" onPress={open} style={{ gap: space.sm }}>
        <ShiftSummary posting={entry.posting} />
      </Tappable>
      <PlaceInLine entry={entry}>
        {entry.offerExpiresAt !== null && <Button label={t(TAKE)} onPress={open} />}
      </PlaceInLine>
    </Card>
  );
}
