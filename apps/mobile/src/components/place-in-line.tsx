import type { WaitlistPlace } from '@single-shift/api-client';
import { formatInstant } from '@single-shift/words';
import { type ReactNode, useState } from 'react';
import { useLeaveLine } from '../data/waitlist';
import { useLanguage } from '../i18n/language';
import { Callout } from '../ui/callout';
import { Text } from '../ui/text';
import { ConfirmSheet } from './confirm-sheet';
import { WriteButton } from './write-button';

const TEXT = {
  place: (place: number) => ({
    ja: `キャンセル待ち ${place}番目です。空きが出たらお知らせします。`,
    en: `You are number ${place} on the waitlist. We will tell you when a slot frees.`,
  }),
  offer: (until: string) => ({
    ja: `空きが出ました。${until}まで、あなたの枠を確保しています。`,
    en: `A slot is held for you until ${until}.`,
  }),
  leave: { ja: 'キャンセル待ちをやめる', en: 'Leave the waitlist' },
  pass: { ja: '次の人にゆずる', en: 'Pass it on' },
  loses: {
    ja: 'いまの順番はなくなります。もう一度並ぶと、いちばん後ろになります。',
    en: 'You lose your place. If you join again, you start at the back.',
  },
  yes: { ja: 'はい、やめる', en: 'Yes, give it up' },
};

export function PlaceInLine({
  entry: { place, offerExpiresAt, postingId },
  children,
}: {
  entry: WaitlistPlace;
  children?: ReactNode;
}) {
  const { t, language } = useLanguage();
  const leave = useLeaveLine(postingId);
  const [isLeaving, setIsLeaving] = useState(false);
  const label = t(offerExpiresAt ? TEXT.pass : TEXT.leave);
  return (
    <Callout
      tone={offerExpiresAt ? 'good' : 'info'}
      text={t(
        offerExpiresAt ? TEXT.offer(formatInstant(offerExpiresAt, language)) : TEXT.place(place),
      )}
    >
      {children}
      <WriteButton kind="link" label={label} onPress={() => setIsLeaving(true)} />
      {isLeaving && (
        <ConfirmSheet
          danger
          title={label}
          action={t(TEXT.yes)}
          write={leave}
          onClose={() => setIsLeaving(false)}
        >
          <Text>{t(TEXT.loses)}</Text>
        </ConfirmSheet>
      )}
    </Callout>
  );
}
