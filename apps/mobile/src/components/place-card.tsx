import type { Posting } from '@single-shift/api-client';
import { dotted, fieldName } from '@single-shift/words';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useAgency } from '../data/agency';
import { frameOf } from '../device/bounds';
import { openDirections } from '../device/links';
import { canShowMap, PinMap } from '../device/pin-map';
import { useLanguage } from '../i18n/language';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { NavigationIcon } from '../ui/icons';
import { Detail } from '../ui/rows';
import { space } from '../ui/theme';

const DIRECTIONS = { ja: '経路を調べる', en: 'Directions' };

export function PlaceCard({ posting }: { posting: Posting }) {
  const { t, language } = useLanguage();
  const tiles = useAgency().data?.mapTiles;
  const { venueId: id, venueName: title, lat, lng } = posting;
  const pins = useMemo(() => [{ id, title, lat, lng }], [id, title, lat, lng]);
  const frame = useMemo(() => frameOf(pins), [pins]);
  return (
    <Card>
      {canShowMap && tiles && (
        <View style={{ height: 140, borderRadius: space.md, overflow: 'hidden' }}>
          <PinMap pins={pins} frame={frame} tiles={tiles} />
        </View>
      )}
      <Detail
        label={fieldName('meetingPoint', language)}
        value={dotted(posting.startTime, posting.meetingPoint || title)}
      />
      <Detail
        label={fieldName('address', language)}
        value={dotted(posting.address, posting.nearestStation)}
      />
      <Button
        kind="secondary"
        icon={NavigationIcon}
        label={t(DIRECTIONS)}
        onPress={() => openDirections(posting)}
      />
    </Card>
  );
}
