import { phoneNumberIn } from '@single-shift/rules';
import { fieldName } from '@single-shift/words';
import { callPhone } from '../../device/links';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PhoneIcon } from '../../ui/icons';
import { Detail } from '../../ui/rows';

const CALL = { ja: '現場に電話する', en: 'Call the venue' };

export function DayContact({ contact }: { contact: string | null }) {
  const { t, language } = useLanguage();
  if (!contact) return null;
  const phone = phoneNumberIn(contact);
  return (
    <Card>
      <Detail label={fieldName('dayContact', language)} value={contact} />
      {phone && (
        <Button
          kind="secondary"
          icon={PhoneIcon}
          label={t(CALL)}
          onPress={() => callPhone(phone)}
        />
      )}
    </Card>
  );
}
