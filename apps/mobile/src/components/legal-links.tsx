import { fieldName } from '@single-shift/words';
import { useState } from 'react';
import { useAgency } from '../data/agency';
import { useLanguage } from '../i18n/language';
import { FileTextIcon } from '../ui/icons';
import { LinkRow } from '../ui/rows';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { AgencyContact } from './agency-contact';
import { QueryView } from './query-view';

const DOCUMENTS = ['terms', 'privacyNotice'] as const;

export function LegalLinks() {
  const { language } = useLanguage();
  const agency = useAgency();
  const [shown, setShown] = useState<(typeof DOCUMENTS)[number]>();
  return (
    <>
      {DOCUMENTS.map((name) => (
        <LinkRow
          key={name}
          icon={FileTextIcon}
          label={fieldName(name, language)}
          onPress={() => setShown(name)}
        />
      ))}
      {shown && (
        <Sheet title={fieldName(shown, language)} onClose={() => setShown(undefined)}>
          <QueryView query={agency}>
            {(texts) => (texts[shown] ? <Text selectable>{texts[shown]}</Text> : <AgencyContact />)}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}
