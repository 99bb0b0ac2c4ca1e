import { useState } from 'react';
import { PrefectureSheet } from '../../components/prefecture-sheet';
import { WriteButton } from '../../components/write-button';
import { changeFilters, useLocalState } from '../../data/local-state';
import { useSavePreferences, useViewer } from '../../data/me';
import { askForLocation } from '../../device/location';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { MapPinIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { IconLine } from '../../ui/rows';
import { Text } from '../../ui/text';

const TEXT = {
  title: { ja: '近くのシフトから見る', en: 'See the nearest shifts first' },
  why: {
    ja: '位置情報は並べ替えにだけ使い、保存しません。',
    en: 'Your position only orders the list, and is never stored.',
  },
  allow: { ja: '位置情報を使う', en: 'Use my location' },
  whereTitle: { ja: 'どこで働きますか？', en: 'Where do you want to work?' },
  whereWhy: {
    ja: '位置情報がなくても、都道府県からさがせます。',
    en: 'Without your location, you can search by prefecture.',
  },
  choose: { ja: '都道府県を選ぶ', en: 'Choose a prefecture' },
};

const deny = () => useLocalState.setState({ locationDenied: true });

/** Asks once for the location. Refused, it asks for a prefecture instead, and then goes away. */
export function LocationCard() {
  const { t } = useLanguage();
  const viewer = useViewer().data;
  const isDenied = useLocalState((state) => state.locationDenied);
  const preferences = useSavePreferences();
  const [isPicking, setIsPicking] = useState(false);
  if (!viewer || viewer.locationAllowed || (isDenied && viewer.prefecture)) return null;

  async function allow(): Promise<void> {
    if (await askForLocation()) preferences.mutate({ locationAllowed: true });
    else deny();
  }
  function pick(prefecture: string | null): void {
    changeFilters({ prefecture: undefined, area: undefined, bounds: undefined });
    preferences.mutate({ prefecture });
  }
  return (
    <Card>
      <IconLine icon={MapPinIcon}>
        <Text bold>{t(isDenied ? TEXT.whereTitle : TEXT.title)}</Text>
      </IconLine>
      <Text size="small" quiet>
        {t(isDenied ? TEXT.whereWhy : TEXT.why)}
      </Text>
      <Row gap="lg">
        <Column fill>
          <WriteButton
            kind="secondary"
            label={t(isDenied ? TEXT.choose : TEXT.allow)}
            write={preferences}
            onPress={isDenied ? () => setIsPicking(true) : allow}
          />
        </Column>
        {!isDenied && <Button kind="link" label={t(COMMON.notNow)} onPress={deny} />}
      </Row>
      {isPicking && (
        <PrefectureSheet
          value={viewer.prefecture}
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}
