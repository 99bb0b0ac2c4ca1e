import { CLOCK_CODE_DIGITS, clockForm, type ClockInput } from '@single-shift/rules';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { FormText, useSchemaForm } from '../../components/form';
import { WriteButton } from '../../components/write-button';
import { useClock } from '../../data/applications';
import { useIsOnline } from '../../data/connection';
import { CodeScanner } from '../../device/code-scanner';
import { useLanguage } from '../../i18n/language';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { radius } from '../../ui/theme';

export const CLOCK = {
  in: { ja: '出勤する', en: 'Clock in' },
  out: { ja: '退勤する', en: 'Clock out' },
};

const TEXT = {
  scan: {
    ja: '現場の用紙のQRコードを写してください。',
    en: 'Point the camera at the QR code on the sheet at the venue.',
  },
  noCamera: {
    ja: 'カメラを使えません。用紙の番号を入力してください。',
    en: 'The camera cannot be used. Type the number on the sheet.',
  },
  code: { ja: `${CLOCK_CODE_DIGITS}桁の番号`, en: `${CLOCK_CODE_DIGITS}-digit code` },
  noSignal: {
    ja: '電波がないときは、現場の担当者に時刻を伝えてください。',
    en: 'With no signal, give your time to the person in charge.',
  },
};

interface Props {
  applicationId: string;
  direction: ClockInput['direction'];
  onClose: () => void;
}

export function ClockSheet({ applicationId, direction, onClose }: Props) {
  const { t } = useLanguage();
  const clock = useClock(applicationId);
  const isOnline = useIsOnline();
  const { control, submitWith } = useSchemaForm(clockForm, { direction, code: '' });
  const [hasCamera, setHasCamera] = useState(true);
  const lastScan = useRef('');
  const submit = submitWith((values) => clock.mutateAsync(values).then(onClose));

  function scan(code: string): void {
    // A wrong code that stays in view would use up the worker's tries.
    if (code === lastScan.current || !isOnline) return;
    lastScan.current = code;
    clock.mutate({ direction, code }, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={t(CLOCK[direction])}
      onClose={onClose}
      footer={<WriteButton label={t(CLOCK[direction])} write={clock} onPress={submit} />}
    >
      <Text quiet>{t(isOnline ? (hasCamera ? TEXT.scan : TEXT.noCamera) : TEXT.noSignal)}</Text>
      {hasCamera && (
        <View
          style={{
            height: 220,
            borderRadius: radius.card,
            overflow: 'hidden',
            backgroundColor: '#000',
          }}
        >
          <CodeScanner onScan={scan} onUnavailable={() => setHasCamera(false)} />
        </View>
      )}
      <FormText control={control} name="code" label={t(TEXT.code)} inputMode="numeric" />
    </Sheet>
  );
}
