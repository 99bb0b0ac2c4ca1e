import 'leaflet/dist/leaflet.css';
import {
  divIcon,
  latLngBounds,
  layerGroup,
  map as createMap,
  type Map,
  marker,
  tileLayer,
} from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type Colors, useTheme } from '../ui/theme';
import type { MapProps, Pin } from './map-props';

export const canShowMap = true;

/** Leaflet treats strings as HTML, so text reaches it inside an element. */
const asText = (text: string) =>
  Object.assign(document.createElement('span'), { textContent: text });

function iconFor({ label = '' }: Pin, isSelected: boolean, colors: Colors) {
  const html = asText(label);
  Object.assign(html.style, {
    position: 'absolute',
    inset: '50% auto auto 50%',
    transform: 'translate(-50%, -50%)',
    padding: label ? '6px 10px' : '9px',
    border: `2px solid ${colors.card}`,
    borderRadius: '999px',
    boxShadow: '0 1px 4px #0006',
    background: isSelected ? colors.text : colors.primary,
    color: colors.card,
    font: '700 13px system-ui',
    whiteSpace: 'nowrap',
  });
  return divIcon({ html, className: '', iconSize: [44, 44] });
}

export function PinMap({ pins, selectedId, onSelect, tiles }: MapProps) {
  const { colors } = useTheme();
  const holder = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const isLive = Boolean(onSelect);
  const select = useEffectEvent((id: string) => onSelect?.(id));

  useEffect(() => {
    if (!holder.current) return undefined;
    const gestures = {
      dragging: isLive,
      touchZoom: isLive,
      scrollWheelZoom: isLive,
      doubleClickZoom: isLive,
      keyboard: isLive,
    };
    const created = createMap(holder.current, {
      ...gestures,
      zoomControl: isLive,
      zoomAnimation: false,
    });
    created.attributionControl.setPrefix(false).addAttribution(asText(tiles.credit).innerHTML);
    tileLayer(tiles.url, { minZoom: 4, maxZoom: 18 }).addTo(created);
    setMap(created);
    return () => void created.remove();
  }, [isLive, tiles.url, tiles.credit]);

  useEffect(() => {
    map?.fitBounds(latLngBounds(pins), { maxZoom: 16, padding: [48, 48], animate: false });
  }, [map, pins]);

  useEffect(() => {
    if (!map) return undefined;
    const markers = pins.map((pin) => {
      const icon = iconFor(pin, pin.id === selectedId, colors);
      return marker(pin, { icon, title: pin.title, interactive: isLive, keyboard: isLive }).on(
        'click',
        () => select(pin.id),
      );
    });
    const layer = layerGroup(markers).addTo(map);
    return () => void layer.remove();
  }, [map, pins, selectedId, colors, isLive]);

  // The grid shows through wherever tiles do not load, so that pins still read as places.
  const grid = `repeating-linear-gradient(0deg, ${colors.card} 0 2px, transparent 2px 56px), repeating-linear-gradient(90deg, ${colors.card} 0 2px, transparent 2px 56px), ${colors.good.tint}`;
  return (
    <div ref={holder} style={{ position: 'absolute', inset: 0, zIndex: 0, background: grid }} />
  );
}
