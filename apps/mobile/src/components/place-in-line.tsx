import type { WaitlistPlace } from '@single-shift/api-client';
import { formatInstant } from '@single-shift/words';
import { useLeaveLine } from '../data/waitlist';
import { useLanguage } from '../i18n/language';
import { Callout } from '../ui/callout';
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
};

export function PlaceInLine({
  entry: { place, offerExpiresAt, postingId },
}: {
  entry: WaitlistPlace;
}) {
  const { t, language } = useLanguage();
  const leave = useLeaveLine(postingId);
  return (
    <Callout
      tone={offerExpiresAt ? 'good' : 'info'}
      text={t(
        offerExpiresAt ? TEXT.offer(formatInstant(offerExpiresAt, language)) : TEXT.place(place),
      )}
    >
      <WriteButton
        kind="link"
        label={t(offerExpiresAt ? TEXT.pass : TEXT.leave)}
        write={leave}
        onPress={leave.mutate}
      />
    </Callout>
  );
}
