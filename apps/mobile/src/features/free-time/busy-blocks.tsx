import { type BusyBlock, dayOf, MAX_BUSY_BLOCKS, spanOf } from '@single-shift/rules';
import { fieldName, formatDay, formatShiftTime } from '@single-shift/words';
import { useState } from 'react';
import { DateStrip } from '../../components/date-strip';
import { useNow } from '../../data/clock';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { TrashIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Heading, Text } from '../../ui/text';
import { ALL_DAY, HourGrid } from './hour-grid';
import { blocksOn } from './hours';

const TEXT = {
  title: { ja: '予定がある日', en: 'One-off busy times' },
  why: {
    ja: '試験や旅行など、その日だけ働けない時間です。',
    en: 'An exam or a trip: times when you cannot work, on that day alone.',
  },
  addOne: { ja: '予定を追加', en: 'Add a busy time' },
  add: { ja: '追加する', en: 'Add' },
};

const keyOf = ({ date, startTime, endTime }: BusyBlock) => date + startTime + endTime;

function BusySheet({ onClose }: { onClose: (added: BusyBlock[]) => void }) {
  const { t, language } = useLanguage();
  const [date, setDate] = useState(dayOf(useNow()));
  const [hours, setHours] = useState<number[]>([]);
  const add = () => onClose(blocksOn(date, hours));
  return (
    <Sheet
      title={t(TEXT.addOne)}
      onClose={() => onClose([])}
      footer={<Button label={t(TEXT.add)} disabled={hours.length === 0} onPress={add} />}
    >
      <DateStrip label={fieldName('date', language)} from={date} to={date} onPress={setDate} />
      <HourGrid hours={hours} onChange={setHours} />
    </Sheet>
  );
}

interface Props {
  blocks: BusyBlock[];
  onChange: (blocks: BusyBlock[]) => void;
}

export function BusyBlocks({ blocks, onChange }: Props) {
  const { t, language } = useLanguage();
  const now = useNow();
  const [isAdding, setIsAdding] = useState(false);
  const coming = blocks.filter((block) => spanOf(block).endsAt > now);

  function closeSheet(added: BusyBlock[]): void {
    setIsAdding(false);
    const fresh = added.filter((block) => !coming.some((each) => keyOf(each) === keyOf(block)));
    if (fresh.length > 0) onChange([...coming, ...fresh]);
  }
  return (
    <Card>
      <Heading>{t(TEXT.title)}</Heading>
      <Text size="small" quiet>
        {t(TEXT.why)}
      </Text>
      {coming.map((block) => {
        const label =
          block.startTime === block.endTime
            ? `${formatDay(block.date, language)} ${t(ALL_DAY)}`
            : formatShiftTime(block, language);
        return (
          <Row key={keyOf(block)}>
            <Text fill>{label}</Text>
            <IconButton
              icon={TrashIcon}
              label={t(COMMON.remove(label))}
              onPress={() => onChange(coming.filter((each) => each !== block))}
            />
          </Row>
        );
      })}
      {coming.length < MAX_BUSY_BLOCKS && (
        <Button kind="secondary" label={t(TEXT.addOne)} onPress={() => setIsAdding(true)} />
      )}
      {isAdding && <BusySheet onClose={closeSheet} />}
    </Card>
  );
}
