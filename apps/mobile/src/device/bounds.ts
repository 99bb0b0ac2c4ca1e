import type { Position } from './location';

export type Bounds = Record<'south' | 'west' | 'north' | 'east', number>;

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
