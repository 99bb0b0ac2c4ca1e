import { CATEGORIES, type Day, DAY_PARTS, SEARCH_ORDERS } from '@single-shift/rules';
import { CATEGORY_LABELS, fieldName } from '@single-shift/words';
import { router } from 'expo-router';
import { DateStrip } from '../../components/date-strip';
import { changeFilters } from '../../data/local-state';
import { useAreas, useFilters } from '../../data/postings';
import { useLanguage } from '../../i18n/language';
import { payFloor } from '../../i18n/search';
import { Button } from '../../ui/button';
import { CheckRow } from '../../ui/check-row';
import { OneOf } from '../../ui/choices';
import { Field } from '../../ui/field';
import { Sheet } from '../../ui/sheet';
import {
  CLEAR,
  clearFilters,
  dayPartLabel,
  FILTERS,
  FLAGS,
  ORDER_LABELS,
  SHOW,
  useOrder,
} from './filters';

const PAY_FLOORS = [undefined, 1200, 1300, 1400, 1500, 1600, 1800, 2000];

const TEXT = {
  any: { ja: '指定なし', en: 'Any' },
  noPosition: {
    ja: '設定で位置情報をオンにすると、近い順にできます。',
    en: 'Turn on your location in Settings to see the nearest first.',
  },
  setFreeTime: { ja: '空き時間を設定する', en: 'Set my free time' },
};

function OrderChoice() {
  const { t, language } = useLanguage();
  const { order, hasPosition } = useOrder();
  const usual = hasPosition ? 'distance' : 'start';
  return (
    <OneOf
      label={fieldName('order', language)}
      hint={hasPosition ? undefined : t(TEXT.noPosition)}
      options={SEARCH_ORDERS.filter((option) => hasPosition || option !== 'distance')}
      labelOf={(option) => t(ORDER_LABELS[option])}
      value={order}
      onChange={(chosen) =>
        changeFilters({ order: chosen === usual || chosen === 'distance' ? undefined : chosen })
      }
    />
  );
}

export function FilterSheet({ onClose }: { onClose: () => void }) {
  const { t, language } = useLanguage();
  const filters = useFilters();
  const areas = useAreas(filters.prefecture).data?.items ?? [];
  const name = (field: string) => fieldName(field, language);
  const { dateFrom, dateTo } = filters;

  const pickFirst = (day: Day) =>
    changeFilters({ dateFrom: day, dateTo: dateTo && dateTo > day ? dateTo : day });
  const pickLast = (day: Day) =>
    changeFilters({ dateFrom: dateFrom && dateFrom < day ? dateFrom : day, dateTo: day });
  const check = (flag: (typeof FLAGS)[number] | 'fitsFreeTime') => (
    <CheckRow
      key={flag}
      label={name(flag)}
      checked={filters[flag] ?? false}
      onChange={(isOn) => changeFilters({ [flag]: isOn })}
    />
  );
  function setFreeTime(): void {
    onClose();
    router.push('/free-time');
  }
  const footer = (
    <>
      <Button label={t(SHOW)} onPress={onClose} />
      <Button kind="link" label={t(CLEAR)} onPress={clearFilters} />
    </>
  );
  return (
    <Sheet title={t(FILTERS)} onClose={onClose} footer={footer}>
      <OrderChoice />
      <Field label={name('dateFrom')}>
        <DateStrip label={name('dateFrom')} from={dateFrom} to={dateFrom} onPress={pickFirst} />
      </Field>
      <Field label={name('dateTo')}>
        <DateStrip label={name('dateTo')} from={dateTo} to={dateTo} onPress={pickLast} />
      </Field>
      <OneOf
        label={name('timeOfDay')}
        options={[undefined, ...DAY_PARTS]}
        labelOf={(part) => t(part ? dayPartLabel(part) : TEXT.any)}
        value={filters.timeOfDay}
        onChange={(timeOfDay) => changeFilters({ timeOfDay })}
      />
      {check('fitsFreeTime')}
      {filters.fitsFreeTime && (
        <Button kind="secondary" label={t(TEXT.setFreeTime)} onPress={setFreeTime} />
      )}
      {areas.length > 0 && (
        <OneOf
          label={name('area')}
          options={[undefined, ...areas]}
          labelOf={(area) => area ?? t(TEXT.any)}
          value={filters.area}
          onChange={(area) => changeFilters({ area })}
        />
      )}
      <OneOf
        label={name('category')}
        options={[undefined, ...CATEGORIES]}
        labelOf={(category) => t(category ? CATEGORY_LABELS[category] : TEXT.any)}
        value={filters.category}
        onChange={(category) => changeFilters({ category })}
      />
      <OneOf
        label={name('minHourlyYen')}
        options={PAY_FLOORS}
        labelOf={(yen) => t(yen ? payFloor(yen) : TEXT.any)}
        value={filters.minHourlyYen}
        onChange={(minHourlyYen) => changeFilters({ minHourlyYen })}
      />
      {FLAGS.map(check)}
    </Sheet>
  );
}
