import type { Posting } from '@single-shift/api-client';
import { describeRefusal, formatShiftTime, formatYen } from '@single-shift/words';
import { router } from 'expo-router';
import { useState } from 'react';
import { useLanguage } from '../../i18n/language';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { CheckRow } from '../../ui/check-row';
import { ChevronRightIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useRefusalOf } from './use-refusal';

const SHOWN_AT_FIRST = 3;

const TEXT = {
  title: { ja: 'ほかの日程', en: 'Other dates' },
  how: { ja: '選んだ日に、まとめて応募できます。', en: 'Tick some to apply for them together.' },
  details: (time: string) => ({ ja: `${time}の詳細`, en: `Details of ${time}` }),
  more: (count: number) => ({ ja: `あと${count}件を見る`, en: `Show ${count} more` }),
};

interface Props {
  dates: Posting[];
  tickedIds: string[];
  onChange: (tickedIds: string[]) => void;
}

export function OtherDates({ dates, tickedIds, onChange }: Props) {
  const { t, language } = useLanguage();
  const refusalOf = useRefusalOf();
  const [showsAll, setShowsAll] = useState(false);
  if (dates.length === 0) return null;

  const shown = showsAll ? dates : dates.slice(0, SHOWN_AT_FIRST);
  return (
    <Card>
      <Column gap="none">
        <Text bold>{t(TEXT.title)}</Text>
        <Text size="small" quiet>
          {t(TEXT.how)}
        </Text>
      </Column>
      {shown.map((posting) => {
        const [time, refusal] = [formatShiftTime(posting, language), refusalOf(posting)];
        return (
          <Row key={posting.id}>
            <Column fill>
              <CheckRow
                label={time}
                detail={
                  refusal ? describeRefusal(refusal, language) : formatYen(posting.estimatedYen)
                }
                disabled={refusal !== null}
                checked={tickedIds.includes(posting.id)}
                onChange={(isTicked) =>
                  onChange(
                    isTicked
                      ? [...tickedIds, posting.id]
                      : tickedIds.filter((id) => id !== posting.id),
                  )
                }
              />
            </Column>
            <IconButton
              icon={ChevronRightIcon}
              label={t(TEXT.details(time))}
              onPress={() => router.push(`/postings/${posting.id}`)}
            />
          </Row>
        );
      })}
      {shown.length < dates.length && (
        <Button
          kind="link"
          label={t(TEXT.more(dates.length - shown.length))}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
