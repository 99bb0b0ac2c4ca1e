import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTheme } from '../ui/theme';
import type { Bounds } from './bounds';
import type { LeafletMap } from './leaflet-map';
import type { MapProps } from './map-props';

export const canShowMap = true;

export function PinMap({ pins, frame, selectedId, onSelect, onMove, tiles }: MapProps) {
  const { colors } = useTheme();
  const holder = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap>();
  const isLive = Boolean(onSelect);
  const select = useEffectEvent((id: string) => onSelect?.(id));
  const report = useEffectEvent((view: Bounds) => onMove?.(view));
  const { url, credit } = tiles;

  useEffect(() => {
    let element = holder.current;
    let drawn: LeafletMap | undefined;
    // Leaflet is left out of the app's start. If it cannot be fetched, the rest of the screen stands.
    import('./leaflet-map').then(({ drawMap }) => {
      if (!element) return;
      drawn = drawMap(element, isLive, {
        tiles: { url, credit },
        onSelect: (id) => select(id),
        onMove: (view) => report(view),
      });
      setMap(drawn);
    }, console.warn);
    return () => {
      element = null;
      drawn?.remove();
      setMap(undefined);
    };
  }, [isLive, url, credit]);

  useEffect(() => map?.takeIn(frame), [map, frame]);
  useEffect(() => map?.showPins(pins, selectedId, colors), [map, pins, selectedId, colors]);

  // The grid shows through wherever tiles do not load, so that pins still read as places.
  const grid = `repeating-linear-gradient(0deg, ${colors.card} 0 2px, transparent 2px 56px), repeating-linear-gradient(90deg, ${colors.card} 0 2px, transparent 2px 56px), ${colors.good.tint}`;
  return (
    <div ref={holder} style={{ position: 'absolute', inset: 0, zIndex: 0, background: grid }} />
  );
}
