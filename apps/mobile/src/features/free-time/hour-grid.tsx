import { useLanguage } from '../../i18n/language';
import { CheckRow } from '../../ui/check-row';
import { Column, Row } from '../../ui/layout';
import { GridCell } from './grid-cell';
import { clockTime, markOf, WHOLE_DAY, withHours } from './hours';

export const ALL_DAY = { ja: '終日', en: 'All day' };

const NEXT_DAY = { ja: '翌', en: '(+1) ' };

const COLUMNS = 4;
const ROWS = Array.from({ length: WHOLE_DAY.length / COLUMNS }, (_, row) =>
  WHOLE_DAY.slice(row * COLUMNS, (row + 1) * COLUMNS),
);

interface Props {
  hours: number[];
  onChange: (hours: number[]) => void;
}

/** One day, hour by hour. */
export function HourGrid({ hours, onChange }: Props) {
  const { t } = useLanguage();
  const startOf = (hour: number) => (hour < 24 ? '' : t(NEXT_DAY)) + clockTime(hour % 24);
  return (
    <Column gap="xs">
      <CheckRow
        label={t(ALL_DAY)}
        checked={markOf(hours, WHOLE_DAY) === true}
        onChange={(isMarked) => onChange(isMarked ? WHOLE_DAY : [])}
      />
      {ROWS.map((row) => (
        <Row key={row[0]} gap="xs">
          {row.map((hour) => (
            <GridCell
              key={hour}
              name={`${startOf(hour)}–${clockTime((hour % 24) + 1)}`}
              label={`${startOf(hour)}–`}
              mark={hours.includes(hour)}
              onChange={(isMarked) => onChange(withHours(hours, [hour], isMarked))}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
