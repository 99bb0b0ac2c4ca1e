import 'leaflet/dist/leaflet.css';
import { Box, SimpleGrid, TextInput } from '@mantine/core';
import { readPosition, venueForm } from '@single-shift/rules';
import {
  circleMarker,
  map as createMap,
  type LeafletMouseEvent,
  type Map,
  tileLayer,
} from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useAgency } from '../../data/agency.ts';
import { useLanguage } from '../../i18n/language.ts';
import { TextField } from '../../ui/inputs.tsx';

const TEXT = {
  paste: { ja: '位置を貼り付け', en: 'Paste a position' },
  hint: {
    ja: '地図をクリックするか、「緯度, 経度」や地図のURLを貼り付けます。',
    en: "Click the map, or paste “latitude, longitude” or a map's address.",
  },
  unreadable: {
    ja: '緯度と経度が見つかりません。',
    en: 'There is no latitude and longitude in that.',
  },
};

const ALL_JAPAN = { center: { lat: 36.5, lng: 137.5 }, zoom: 5 };
const STREET_ZOOM = 16;

const positionForm = venueForm.pick({ lat: true, lng: true });

interface Position {
  lat: number;
  lng: number;
}

function PickingMap({
  lat,
  lng,
  onPick,
}: Partial<Position> & { onPick: (position: Position) => void }) {
  const { url, credit = '' } = useAgency().data?.mapTiles ?? {};
  const holder = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const pick = useEffectEvent(({ latlng }: LeafletMouseEvent) => onPick(latlng));

  useEffect(() => {
    if (!holder.current || !url) return undefined;
    const created = createMap(holder.current, { ...ALL_JAPAN, zoomAnimation: false }).on(
      'click',
      (event) => pick(event),
    );
    // Leaflet takes its credit as HTML.
    created.attributionControl.setPrefix(false).addAttribution(new Option(credit).innerHTML);
    tileLayer(url, { minZoom: 4, maxZoom: 18 }).addTo(created);
    setMap(created);
    return () => void created.remove();
  }, [url, credit]);

  useEffect(() => {
    if (!map || lat === undefined || lng === undefined) return undefined;
    const position = { lat, lng };
    if (map.getZoom() < STREET_ZOOM - 3 || !map.getBounds().contains(position))
      map.setView(position, STREET_ZOOM, { animate: false });
    const dot = circleMarker(position, {
      color: 'white',
      fillColor: '#1f4788',
      fillOpacity: 1,
      radius: 10,
    }).addTo(map);
    return () => void dot.remove();
  }, [map, lat, lng]);

  return (
    <Box
      ref={holder}
      h={220}
      bdrs="md"
      bg="var(--good-tint)"
      style={{ zIndex: 0, cursor: 'crosshair' }}
    />
  );
}

export function PositionField() {
  const { t } = useLanguage();
  const { setValue } = useFormContext();
  const [pasted, setPasted] = useState('');
  const position = positionForm.safeParse(useWatch()).data;

  function move(to: Position): void {
    for (const axis of ['lat', 'lng'] as const)
      setValue(axis, to[axis].toFixed(6), { shouldDirty: true, shouldValidate: true });
  }
  function paste(text: string): void {
    setPasted(text);
    const read = readPosition(text);
    if (read) move(read);
  }
  return (
    <>
      <TextInput
        label={t(TEXT.paste)}
        description={t(TEXT.hint)}
        error={pasted && !readPosition(pasted) && t(TEXT.unreadable)}
        value={pasted}
        onChange={({ target }) => paste(target.value)}
      />
      <PickingMap {...position} onPick={move} />
      <SimpleGrid cols={2}>
        <TextField name="lat" inputMode="decimal" />
        <TextField name="lng" inputMode="decimal" />
      </SimpleGrid>
    </>
  );
}
