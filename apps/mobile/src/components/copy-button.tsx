import type { Bilingual } from '@single-shift/words';
import { useState } from 'react';
import { copyText } from '../device/clipboard';
import { useLanguage } from '../i18n/language';
import { Button } from '../ui/button';
import { CheckIcon, CopyIcon } from '../ui/icons';

const COPY_LINK = { ja: 'リンクをコピー', en: 'Copy the link' };
const COPIED = { ja: 'コピーしました', en: 'Copied' };

export function CopyButton({ text, label = COPY_LINK }: { text: string; label?: Bilingual }) {
  const { t } = useLanguage();
  const [copied, setCopied] = useState<string>();
  const isCopied = copied === text;
  return (
    <Button
      kind="secondary"
      icon={isCopied ? CheckIcon : CopyIcon}
      label={t(isCopied ? COPIED : label)}
      onPress={async () => (await copyText(text)) && setCopied(text)}
    />
  );
}
