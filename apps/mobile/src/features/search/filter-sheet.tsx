import { CATEGORIES, type Day } from '@single-shift/rules';
import { CATEGORY_LABELS, fieldName } from '@single-shift/words';
import { DateStrip } from '../../components/date-strip';
import { changeFilters } from '../../data/local-state';
import { useAreas, useFilters } from '../../data/postings';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { CheckRow } from '../../ui/check-row';
import { OneOf } from '../../ui/choices';
import { Field } from '../../ui/field';
import { Sheet } from '../../ui/sheet';
import { CLEAR, clearFilters, FILTERS, FLAGS, payFloor } from './filters';

const PAY_FLOORS = [undefined, 1200, 1300, 1400, 1500, 1600, 1800, 2000];

const TEXT = {
  any: { ja: '指定なし', en: 'Any' },
  show: { ja: 'この条件でさがす', en: 'Show shifts' },
};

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
  const footer = (
    <>
      <Button label={t(TEXT.show)} onPress={onClose} />
      <Button kind="link" label={t(CLEAR)} onPress={clearFilters} />
    </>
  );
  return (
    <Sheet title={t(FILTERS)} onClose={onClose} footer={footer}>
      <Field label={name('dateFrom')}>
        <DateStrip label={name('dateFrom')} from={dateFrom} to={dateFrom} onPress={pickFirst} />
      </Field>
      <Field label={name('dateTo')}>
        <DateStrip label={name('dateTo')} from={dateTo} to={dateTo} onPress={pickLast} />
      </Field>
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
      {FLAGS.map((flag) => (
        <CheckRow
          key={flag}
          label={name(flag)}
          checked={filters[flag] ?? false}
          onChange={(isOn) => changeFilters({ [flag]: isOn })}
        />
      ))}
    </Sheet>
  );
}
