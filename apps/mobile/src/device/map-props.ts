import type { Colors } from '../ui/theme';
import type { Bounds } from './bounds';
import type { Position } from './location';

export const CLOSEST_ZOOM = 18;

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

export function pinColors({ isCluster }: Pin, isSelected: boolean, colors: Colors) {
  if (isSelected) return { ground: colors.text, ink: colors.card };
  return isCluster
    ? { ground: colors.card, ink: colors.primary }
    : { ground: colors.primary, ink: colors.card };
}
