import type { Colors } from '../ui/theme';
import type { Position } from './location';

export const CLOSEST_ZOOM = 18;

export type Bounds = Record<'south' | 'west' | 'north' | 'east', number>;

export interface Pin extends Position {
  id: string;
  /** What the pin shows. Without it, the pin is a plain dot. */
  label?: string;
  title: string;
  /** It stands for several places. */
  isCluster?: boolean;
}

export interface MapProps {
  pins: Pin[];
  /** The map moves to take this in whenever it is another object. */
  frame: Bounds;
  selectedId?: string;
  /** Without it the map is a still picture, which does not catch a scrolling finger. */
  onSelect?: (id: string) => void;
  /** Says what the map shows each time that it comes to rest. */
  onMove?: (view: Bounds) => void;
  /** For the web. Phones draw their own maps. */
  tiles: { url: string; credit: string };
}

export function boundsOf(places: Position[]): Bounds {
  const [lats, lngs] = [places.map(({ lat }) => lat), places.map(({ lng }) => lng)];
  return {
    south: Math.min(...lats),
    west: Math.min(...lngs),
    north: Math.max(...lats),
    east: Math.max(...lngs),
  };
}

/** About 100 m, so that a place on its own is shown with its streets. */
const LEAST_MARGIN_DEGREES = 0.001;

/** Takes in the places, with room for their pins. */
export function frameOf(places: Position[]): Bounds {
  const { south, west, north, east } = boundsOf(places);
  const margin = Math.max((north - south) / 5, (east - west) / 5, LEAST_MARGIN_DEGREES);
  return { south: south - margin, west: west - margin, north: north + margin, east: east + margin };
}

export function pinColors({ isCluster }: Pin, isSelected: boolean, colors: Colors) {
  if (isSelected) return { ground: colors.text, ink: colors.card };
  return isCluster
    ? { ground: colors.card, ink: colors.primary }
    : { ground: colors.primary, ink: colors.card };
}
