import type { BankListing } from '@single-shift/api-client';
import { normaliseCode } from '@single-shift/rules';
import { useDeferredValue, useState } from 'react';
import { QueryView } from '../../components/query-view';
import { useBankListings } from '../../data/bank';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { LinkRow } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

const TEXT = {
  choose: (what: string) => ({ ja: `${what}を選ぶ`, en: `Choose a ${what.toLowerCase()}` }),
  find: { ja: '名前またはコード', en: 'Name or code' },
  none: {
    ja: '見つかりません。読みがなやコードでもさがせます。',
    en: 'Nothing found. Try its reading or its code.',
  },
  takeCode: (code: string) => ({ ja: `コード ${code} を使う`, en: `Use code ${code}` }),
  unknown: {
    ja: 'このコードは一覧にありません。通帳でご確認ください。',
    en: 'This code is not in our list. Check it against your passbook.',
  },
};

/** A code with no name is one that the list lacks. */
export type Picked = Pick<BankListing, 'code'> & { name: string | null };

interface Props {
  label: string;
  /** Picks one of this bank's branches. Without it, picks a bank. */
  bankCode?: string;
  picked: Picked | undefined;
  error: string | undefined;
  onPick: (picked: Picked) => void;
}

function Finder({ bankCode, onPick }: Pick<Props, 'bankCode' | 'onPick'>) {
  const { t } = useLanguage();
  const [text, setText] = useState('');
  const listings = useBankListings(useDeferredValue(text), bankCode);
  const code = normaliseCode(text);
  const isCode = (bankCode ? /^\d{3}$/ : /^\d{4}$/).test(code);
  return (
    <>
      <TextField label={t(TEXT.find)} inputMode="search" onChangeText={setText} />
      <QueryView query={listings}>
        {({ items }) => (
          <Card>
            {items.map((listing) => (
              <LinkRow
                key={listing.code}
                label={listing.name}
                detail={listing.code}
                onPress={() => onPick(listing)}
              />
            ))}
            {items.length === 0 && <Text quiet>{t(TEXT.none)}</Text>}
            {isCode &&
              !listings.isPlaceholderData &&
              !items.some((listing) => listing.code === code) && (
                <LinkRow
                  label={t(TEXT.takeCode(code))}
                  onPress={() => onPick({ code, name: null })}
                />
              )}
          </Card>
        )}
      </QueryView>
    </>
  );
}

export function ListingPicker({ label, bankCode, picked, error, onPick }: Props) {
  const { t } = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  function pick(choice: Picked): void {
    onPick(choice);
    setIsOpen(false);
  }
  return (
    <Field label={label} error={error}>
      <Card>
        <LinkRow
          label={picked ? (picked.name ?? picked.code) : t(TEXT.choose(label))}
          detail={picked?.name ? picked.code : undefined}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {picked?.name === null && <Callout tone="notice" text={t(TEXT.unknown)} />}
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Finder bankCode={bankCode} onPick={pick} />
        </Sheet>
      )}
    </Field>
  );
}
