import { useState } from 'react';
import type { Bounds } from '../../device/bounds';
import type { Position } from '../../device/location';
import { CLOSEST_ZOOM } from '../../device/map-props';

/** At zoom 0 the world is this many points wide, and each level doubles it. */
export const WORLD_WIDTH = 256;

const JAPAN: Bounds = { south: 30, west: 129, north: 45, east: 146 };

interface Size {
  width: number;
  height: number;
}

const middleOf = ({ south, west, north, east }: Bounds): Position => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

/** What a map of this size shows at a zoom. */
function viewAt({ lat, lng }: Position, zoom: number, { width, height }: Size): Bounds {
  const degreesPerPoint = 360 / (WORLD_WIDTH * 2 ** zoom);
  const across = (degreesPerPoint * width) / 2;
  const up = (degreesPerPoint * height * Math.cos((lat * Math.PI) / 180)) / 2;
  return { south: lat - up, west: lng - across, north: lat + up, east: lng + across };
}

/** A map rounds what it shows, which must not count as the level below. */
const ZOOM_SLACK = 0.05;

/** The closest zoom at which a map of this size takes in the bounds. */
function zoomOf(bounds: Bounds, size: Size): number {
  const widest = viewAt(middleOf(bounds), 0, size);
  const scale = Math.min(
    (widest.east - widest.west) / (bounds.east - bounds.west),
    (widest.north - widest.south) / (bounds.north - bounds.south),
  );
  return Math.min(Math.log2(scale), CLOSEST_ZOOM);
}

/** By more than a tenth of what is shown, so that a slip of the finger does not count. */
function isPannedFrom(home: Bounds, view: Bounds): boolean {
  const [from, to] = [middleOf(home), middleOf(view)];
  return Math.hypot(to.lat - from.lat, to.lng - from.lng) > (view.east - view.west) / 10;
}

/** Where a map looks: at `searched` each time that it changes, and then wherever it is moved. */
export function useCamera(searched: Bounds | undefined) {
  const [size, setSize] = useState<Size>({ width: 360, height: 320 });
  const [home, setHome] = useState(searched ?? JAPAN);
  const [frame, setFrame] = useState(home);
  const [view, setView] = useState(home);
  if (searched && JSON.stringify(searched) !== JSON.stringify(home)) {
    for (const set of [setHome, setFrame, setView]) set(searched);
  }

  const zoom = zoomOf(view, size);
  return {
    frame,
    view,
    zoom: Math.floor(zoom + ZOOM_SLACK),
    hasMoved: Math.abs(zoom - zoomOf(home, size)) > 0.3 || isPannedFrom(home, view),
    zoomTo: (middle: Position, level: number) => setFrame(viewAt(middle, level, size)),
    onMove: setView,
    // A screen that is hidden behind another has no size.
    onResize: (laidOut: Size) => laidOut.width > 0 && setSize(laidOut),
  };
}
