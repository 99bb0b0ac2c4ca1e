import type { Position } from './location';

export interface Pin extends Position {
  id: string;
  /** What the pin shows. Without it, the pin is a plain dot. */
  label?: string;
  title: string;
}

export interface MapProps {
  pins: Pin[];
  selectedId?: string;
  /** Without it the map is a still picture, which does not catch a scrolling finger. */
  onSelect?: (id: string) => void;
  /** For the web. Phones draw their own maps. */
  tiles: { url: string; credit: string };
}
