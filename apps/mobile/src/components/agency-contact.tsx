import { formatPhone } from '@single-shift/words';
import { useAgency } from '../data/agency';
import { callPhone } from '../device/links';
import { useLanguage } from '../i18n/language';
import { Button } from '../ui/button';
import { PhoneIcon } from '../ui/icons';
import { Text } from '../ui/text';

const TEXT = {
  call: (phone: string) => ({ ja: `事務局に電話\n${phone}`, en: `Call the agency ${phone}` }),
  contact: (name: string) => ({ ja: `${name}に連絡してください。`, en: `Please contact ${name}.` }),
};

export function CallAgencyButton() {
  const { t } = useLanguage();
  const phone = useAgency().data?.phone;
  if (!phone) return null;
  return (
    <Button
      kind="secondary"
      icon={PhoneIcon}
      label={t(TEXT.call(formatPhone(phone)))}
      onPress={() => callPhone(phone)}
    />
  );
}

export function AgencyContact() {
  const { t } = useLanguage();
  const agency = useAgency().data;
  if (!agency) return null;
  return (
    <>
      <Text selectable>{agency.contactInstructions || t(TEXT.contact(agency.name))}</Text>
      <CallAgencyButton />
    </>
  );
}
