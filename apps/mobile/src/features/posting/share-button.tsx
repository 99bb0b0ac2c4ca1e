import type { Posting } from '@single-shift/api-client';
import { dotted, formatShiftTime } from '@single-shift/words';
import { useState } from 'react';
import { CopyButton } from '../../components/copy-button';
import { linkToPosting } from '../../data/posting-links';
import { shareLink } from '../../device/share';
import { useLanguage } from '../../i18n/language';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ShareIcon } from '../../ui/icons';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const SHARE = { ja: 'このシフトを共有', en: 'Share this shift' };

export function ShareButton({ posting }: { posting: Posting }) {
  const { t, language } = useLanguage();
  const [showsLink, setShowsLink] = useState(false);
  const link = linkToPosting(posting.id);

  async function share(): Promise<void> {
    const text = dotted(posting.title, posting.venueName, formatShiftTime(posting, language));
    setShowsLink(!(await shareLink(text, link)));
  }
  return (
    <>
      <IconButton icon={ShareIcon} label={t(SHARE)} onPress={() => void share()} />
      {showsLink && (
        <Sheet
          title={t(SHARE)}
          onClose={() => setShowsLink(false)}
          footer={<CopyButton text={link} />}
        >
          <Card>
            <Text selectable>{link}</Text>
          </Card>
        </Sheet>
      )}
    </>
  );
}
