import { DAY_PART_HOURS, type DayPart, type SearchOrder } from '@single-shift/rules';
import type { Bilingual } from '@single-shift/words';
import { changeFilters, useLocalState } from '../../data/local-state';
import { useHasPosition } from '../../data/position';
import type { Bounds } from '../../device/bounds';
import { DAY_PART_NAMES } from '../../i18n/search';

export const FILTERS = { ja: '条件', en: 'Filters' };
export const CLEAR = { ja: '条件をクリア', en: 'Clear filters' };
export const SHOW = { ja: 'この条件でさがす', en: 'Show shifts' };

export const FLAGS = ['eligibleOnly', 'dailyPayOk', 'noExperienceOk'] as const;

export const ORDER_LABELS: Record<SearchOrder, Bilingual> = {
  start: { ja: '開始が早い順', en: 'Soonest' },
  pay: { ja: '時給が高い順', en: 'Best hourly pay' },
  distance: { ja: '近い順', en: 'Nearest' },
};

export function dayPartLabel(part: DayPart): Bilingual {
  const [{ ja, en }, { from, until }] = [DAY_PART_NAMES[part], DAY_PART_HOURS[part]];
  return { ja: `${ja} ${from}〜${until}時`, en: `${en} ${from}–${until}` };
}

/** The prefecture is where the worker lives more than a filter, and the order hides nothing. */
export const clearFilters = () =>
  useLocalState.setState(({ filters: { prefecture, order } }) => ({
    filters: { prefecture, order },
  }));

export const useHasFiltersToClear = () =>
  useLocalState(({ filters: { prefecture: _prefecture, order: _order, ...others } }) =>
    Object.values(others).some(Boolean),
  );

const within = (limit: number, degrees: number) => Math.max(-limit, Math.min(limit, degrees));

/** A map can be dragged past the edge of the world. */
export const searchWithin = ({ south, west, north, east }: Bounds) =>
  changeFilters({
    area: undefined,
    bounds: {
      south: within(90, south),
      west: within(180, west),
      north: within(90, north),
      east: within(180, east),
    },
  });

/** The order that the server applies, and whether it could go by distance. */
export function useOrder(): { order: SearchOrder; hasPosition: boolean } {
  const chosen = useLocalState((state) => state.filters.order);
  const hasPosition = useHasPosition();
  return { order: chosen ?? (hasPosition ? 'distance' : 'start'), hasPosition };
}
