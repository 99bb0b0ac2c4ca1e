import { formatYen } from '@single-shift/words';
import { useLocalState } from '../../data/local-state';

export const FILTERS = { ja: '条件', en: 'Filters' };
export const CLEAR = { ja: '条件をクリア', en: 'Clear filters' };

export const FLAGS = ['eligibleOnly', 'dailyPayOk', 'noExperienceOk'] as const;

export const payFloor = (yen: number) => ({ ja: `${formatYen(yen)}〜`, en: `${formatYen(yen)}+` });

/** The prefecture is where the worker lives more than a filter, so it stays. */
export const clearFilters = () =>
  useLocalState.setState(({ filters: { prefecture } }) => ({ filters: { prefecture } }));
