import type { Me } from '@single-shift/api-client';
import { fieldName, prefectureName } from '@single-shift/words';
import { useState } from 'react';
import { PrefectureSheet } from '../../components/prefecture-sheet';
import { ConnectToContinue, WriteError } from '../../components/write-button';
import { useIsOnline } from '../../data/connection';
import { useSavePreferences } from '../../data/me';
import { askForLocation } from '../../device/location';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/rows';
import { SwitchRow } from '../../ui/switch-row';
import { Heading } from '../../ui/text';
import { PermissionNote } from './permission-note';

const TEXT = {
  notifications: { ja: '通知', en: 'Notifications' },
  shift: { ja: 'シフトと給与', en: 'Shift updates' },
  shiftNote: {
    ja: 'オフでも「お知らせ」には届きます。',
    en: 'When off, they still reach your inbox.',
  },
  promo: { ja: 'おすすめ・キャンペーン', en: 'Promotions' },
  promoNote: { ja: '21時〜8時には届きません。', en: 'Never between 21:00 and 08:00.' },
  where: { ja: '場所', en: 'Where you work' },
  location: { ja: '位置情報を使う', en: 'Use my location' },
  locationNote: {
    ja: '近い順に並べるためだけに使い、保存しません。',
    en: 'It only puts the nearest first, and is never stored.',
  },
  denied: {
    ja: '位置情報が許可されていません。端末やブラウザの設定で許可してください。',
    en: "Location is not allowed. Allow it in your phone's or browser's settings.",
  },
};

export function Preferences({ me }: { me: Me }) {
  const { t, language } = useLanguage();
  const isOnline = useIsOnline();
  const save = useSavePreferences();
  const [isDenied, setIsDenied] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const shown = { ...me, ...(save.isPending && save.variables) };

  async function toggleLocation(locationAllowed: boolean): Promise<void> {
    const isRefused = locationAllowed && !(await askForLocation());
    setIsDenied(isRefused);
    if (!isRefused) save.mutate({ locationAllowed });
  }

  return (
    <>
      <ConnectToContinue />
      <WriteError error={save.error} />
      <Card>
        <Heading>{t(TEXT.notifications)}</Heading>
        <SwitchRow
          label={t(TEXT.shift)}
          detail={t(TEXT.shiftNote)}
          value={shown.pushShift}
          disabled={!isOnline}
          onChange={(pushShift) => save.mutate({ pushShift })}
        />
        <SwitchRow
          label={t(TEXT.promo)}
          detail={t(TEXT.promoNote)}
          value={shown.pushPromo}
          disabled={!isOnline}
          onChange={(pushPromo) => save.mutate({ pushPromo })}
        />
        <PermissionNote />
      </Card>
      <Card>
        <Heading>{t(TEXT.where)}</Heading>
        <SwitchRow
          label={t(TEXT.location)}
          detail={t(TEXT.locationNote)}
          value={shown.locationAllowed}
          disabled={!isOnline}
          onChange={toggleLocation}
        />
        {isDenied && <Callout tone="notice" text={t(TEXT.denied)} />}
        <LinkRow
          label={fieldName('prefecture', language)}
          detail={
            shown.prefecture ? prefectureName(shown.prefecture, language) : t(COMMON.allPrefectures)
          }
          onPress={() => setIsPicking(true)}
        />
      </Card>
      {isPicking && (
        <PrefectureSheet
          value={me.prefecture}
          onPick={(prefecture) => save.mutate({ prefecture })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
