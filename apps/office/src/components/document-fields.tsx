import type { WorkDocument } from '@single-shift/rules';
import { WORK_DOCUMENT_LABELS } from '@single-shift/words';
import { useLanguage } from '../i18n/language.ts';
import { CheckField, TextField } from '../ui/inputs.tsx';

export function DocumentFields({ documents }: { documents: readonly WorkDocument[] }) {
  const { t } = useLanguage();
  return (
    <>
      {documents.includes('age_certificate') && (
        <CheckField name="ageCertificate" label={t(WORK_DOCUMENT_LABELS.age_certificate)} />
      )}
      {documents.includes('guardian_consent') && (
        <CheckField name="guardianConsent" label={t(WORK_DOCUMENT_LABELS.guardian_consent)} />
      )}
      {documents.includes('residence_card') && (
        <>
          <TextField name="cardExpiresOn" type="date" />
          <CheckField name="cardPermitsWork" />
        </>
      )}
      {documents.includes('changed_details') && <CheckField name="changedDetails" />}
    </>
  );
}
