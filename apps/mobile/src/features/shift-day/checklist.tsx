import type { Application } from '@single-shift/api-client';
import { fieldName } from '@single-shift/words';
import { useLocalState } from '../../data/local-state';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { CheckRow } from '../../ui/check-row';
import { Detail } from '../../ui/rows';
import { Text } from '../../ui/text';

export function Checklist({ application: { id, posting } }: { application: Application }) {
  const { language } = useLanguage();
  const ticked = useLocalState((state) => state.ticks[id]) ?? [];
  if (posting.whatToBring.length === 0 && !posting.dressCode) return null;

  function tick(item: string, isPacked: boolean): void {
    const items = isPacked ? [...ticked, item] : ticked.filter((other) => other !== item);
    useLocalState.setState(({ ticks }) => ({ ticks: { ...ticks, [id]: items } }));
  }
  return (
    <Card>
      {posting.whatToBring.length > 0 && <Text bold>{fieldName('whatToBring', language)}</Text>}
      {[...new Set(posting.whatToBring)].map((item) => (
        <CheckRow
          key={item}
          label={item}
          checked={ticked.includes(item)}
          onChange={(isPacked) => tick(item, isPacked)}
        />
      ))}
      <Detail label={fieldName('dressCode', language)} value={posting.dressCode} />
    </Card>
  );
}
