import type { DocType, PhotoSide } from '@single-shift/rules';
import { type Bilingual, PHOTO_SIDE_LABELS } from '@single-shift/words';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { WriteButton, WriteError } from '../../components/write-button';
import { problemOf } from '../../data/errors';
import { useUploadPhoto } from '../../data/identity';
import { type Capture, takePhoto } from '../../device/camera';
import { openSystemSettings } from '../../device/links';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { CameraIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

const HINTS: Record<PhotoSide, Bilingual> = {
  front: {
    ja: '顔写真のある面を、四隅が入るように撮ってください。',
    en: 'The side with your picture, with all four corners in view.',
  },
  back: { ja: '何も書かれていなくても撮ってください。', en: 'Photograph it even if it is blank.' },
  selfie: {
    ja: 'マスクと帽子を外して、正面から撮ってください。',
    en: 'Face the camera, without a mask or a hat.',
  },
};

const TEXT = {
  take: { ja: '撮影する', en: 'Take photo' },
  retake: { ja: '撮り直す', en: 'Retake' },
  retry: { ja: 'もう一度送る', en: 'Retry upload' },
  uploaded: { ja: '送信済み', en: 'Uploaded' },
  uploading: { ja: '送信中', en: 'Uploading' },
  failed: {
    ja: '送信できませんでした。写真は残っています。',
    en: 'The upload failed. Your photo is still here.',
  },
  denied: {
    ja: 'カメラの使用が許可されていません。',
    en: 'The app is not allowed to use the camera.',
  },
  unavailable: { ja: 'カメラを起動できませんでした。', en: 'The camera could not be started.' },
  settings: { ja: '設定を開く', en: 'Open settings' },
};

interface Props {
  docType: DocType;
  side: PhotoSide;
  isOnServer: boolean;
}

export function PhotoCard({ docType, side, isOnServer }: Props) {
  const { t } = useLanguage();
  const { upload, progress } = useUploadPhoto(docType, side);
  const [outcome, setOutcome] = useState<Capture['outcome']>();
  const uri = upload.variables;
  const name = t(PHOTO_SIDE_LABELS[side]);

  async function capture(): Promise<void> {
    const photo = await takePhoto(side === 'selfie' ? 'front' : 'back');
    setOutcome(photo.outcome);
    if (photo.outcome === 'taken') upload.mutate(photo.uri);
  }
  return (
    <View role="group" aria-label={name}>
      <Card>
        <Row spread>
          <Text bold>{name}</Text>
          {isOnServer && (upload.isIdle || upload.isSuccess) && (
            <Tag tone="good" label={t(TEXT.uploaded)} />
          )}
        </Row>
        {uri ? (
          <Image
            source={{ uri }}
            alt={name}
            resizeMode="contain"
            style={{ height: 180, borderRadius: space.md }}
          />
        ) : (
          <Text quiet>{t(HINTS[side])}</Text>
        )}
        {upload.isPending && <Meter label={t(TEXT.uploading)} value={progress} max={1} />}
        <WriteError error={upload.error} unreachable={TEXT.failed} />
        {uri && upload.isError && !problemOf(upload.error)?.errors && (
          <WriteButton label={t(TEXT.retry)} onPress={() => upload.mutate(uri)} />
        )}
        {outcome === 'unavailable' && <Callout tone="bad" text={t(TEXT.unavailable)} />}
        {outcome === 'denied' && (
          <Callout tone="notice" text={t(TEXT.denied)}>
            <Button kind="link" label={t(TEXT.settings)} onPress={openSystemSettings} />
          </Callout>
        )}
        <Button
          kind="secondary"
          icon={CameraIcon}
          label={t(uri || isOnServer ? TEXT.retake : TEXT.take)}
          disabled={upload.isPending}
          onPress={capture}
        />
      </Card>
    </View>
  );
}
