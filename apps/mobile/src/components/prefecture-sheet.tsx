import { PREFECTURES } from '@single-shift/rules';
import { fieldName, prefectureName } from '@single-shift/words';
import { COMMON } from '../i18n/common';
import { useLanguage } from '../i18n/language';
import { Chip } from '../ui/chip';
import { OneOf } from '../ui/choices';
import { Sheet } from '../ui/sheet';

/** Each region's prefectures are a run of JIS codes, up to `last`. */
const REGIONS = [
  { last: 7, ja: '北海道・東北', en: 'Hokkaido and Tohoku' },
  { last: 14, ja: '関東', en: 'Kanto' },
  { last: 23, ja: '中部', en: 'Chubu' },
  { last: 30, ja: '近畿', en: 'Kinki' },
  { last: 39, ja: '中国・四国', en: 'Chugoku and Shikoku' },
  { last: 47, ja: '九州・沖縄', en: 'Kyushu and Okinawa' },
];

interface Props {
  /** Null is all of Japan. */
  value: string | null | undefined;
  onPick: (prefecture: string | null) => void;
  onClose: () => void;
}

export function PrefectureSheet({ value, onPick, onClose }: Props) {
  const { t, language } = useLanguage();
  function pick(prefecture: string | null): void {
    onPick(prefecture);
    onClose();
  }
  return (
    <Sheet title={fieldName('prefecture', language)} onClose={onClose}>
      <Chip
        role="radio"
        label={t(COMMON.allPrefectures)}
        selected={value === null}
        onPress={() => pick(null)}
      />
      {REGIONS.map((region, index) => (
        <OneOf
          key={region.last}
          label={t(region)}
          options={PREFECTURES.slice(REGIONS[index - 1]?.last, region.last)}
          labelOf={(code) => prefectureName(code, language)}
          value={value ?? undefined}
          onChange={pick}
        />
      ))}
    </Sheet>
  );
}
