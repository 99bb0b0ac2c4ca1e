import type { Identity } from '@single-shift/api-client';
import { DOC_TYPES, SIDES_NEEDED } from '@single-shift/rules';
import { describeAccount, DOC_TYPE_LABELS, fieldName } from '@single-shift/words';
import { router } from 'expo-router';
import { useState } from 'react';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useBankAccount } from '../../data/bank';
import { useIsUploading, useSubmitIdentity } from '../../data/identity';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { OneOf } from '../../ui/choices';
import { LandmarkIcon } from '../../ui/icons';
import { LinkRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { PhotoCard } from './photo-card';

const TEXT = {
  intro: {
    ja: '日払いには本人確認が必要です。数分で終わります。写真は暗号化して保管し、確認が終わったら削除します。',
    en: 'Same-day pay needs an identity check, which takes a few minutes. Your photos are kept encrypted, and deleted after the review.',
  },
  rejected: (reason: string) => ({
    ja: `前回の書類は確認できませんでした: ${reason}`,
    en: `Your last ID was not accepted: ${reason}`,
  }),
  combinedCard: {
    ja: '特定在留カード（マイナンバーカードと一体型）は「マイナンバーカード」を選んでください。その裏面は撮影しません。',
    en: 'For the combined residence and My Number card (特定在留カード), choose “My Number card”. Its back is never photographed.',
  },
  addAccount: {
    ja: '未登録です。タップして登録してください。',
    en: 'Not added yet. Tap to add it.',
  },
  missing: {
    ja: '写真と口座がそろうと提出できます。',
    en: 'Add the photos and your bank account to submit.',
  },
  submit: { ja: '提出する', en: 'Submit for review' },
};

export function SubmissionForm({ identity }: { identity: Identity }) {
  const { t, language } = useLanguage();
  const [docType, setDocType] = useState(identity.docType ?? undefined);
  const account = useBankAccount().data?.account;
  const submit = useSubmitIdentity();
  const isUploading = useIsUploading();

  const uploaded = identity.docType === docType ? identity.uploaded : [];
  const isComplete =
    docType &&
    account &&
    !isUploading &&
    SIDES_NEEDED[docType].every((side) => uploaded.includes(side));
  const footer = (
    <>
      {!isComplete && (
        <Text size="small" quiet center>
          {t(TEXT.missing)}
        </Text>
      )}
      <WriteButton
        label={t(TEXT.submit)}
        write={submit}
        disabled={!isComplete}
        onPress={() => docType && submit.mutate(docType)}
      />
    </>
  );
  return (
    <Screen title={t(COMMON.identity)} footer={footer}>
      {identity.reason ? (
        <Callout tone="bad" text={t(TEXT.rejected(identity.reason))} />
      ) : (
        <Text quiet>{t(TEXT.intro)}</Text>
      )}
      <OneOf
        label={fieldName('docType', language)}
        hint={t(TEXT.combinedCard)}
        options={DOC_TYPES}
        labelOf={(type) => t(DOC_TYPE_LABELS[type])}
        value={docType}
        onChange={setDocType}
      />
      {docType &&
        SIDES_NEEDED[docType].map((side) => (
          <PhotoCard
            key={docType + side}
            docType={docType}
            side={side}
            isOnServer={uploaded.includes(side)}
          />
        ))}
      <Card>
        <LinkRow
          icon={LandmarkIcon}
          label={t(COMMON.bankAccount)}
          detail={account ? describeAccount(account, language) : t(TEXT.addAccount)}
          onPress={() => router.push('/bank-account')}
        />
      </Card>
    </Screen>
  );
}
