import { Camera } from 'expo-camera';
import { launchCamera } from 'react-native-image-picker';

export type Capture =
  | { outcome: 'taken'; uri: string }
  | { outcome: 'cancelled' | 'denied' | 'unavailable' };

const LONGEST_SIDE_PIXELS = 2400;

/** The photo goes to the app's own cache, and never to the phone's gallery. */
export async function takePhoto(facing: 'front' | 'back'): Promise<Capture> {
  // The picker does not ask by itself: denied on iOS, it would show a black viewfinder.
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (!granted) return { outcome: 'denied' };

  const { assets, errorCode } = await launchCamera({
    mediaType: 'photo',
    cameraType: facing,
    maxWidth: LONGEST_SIDE_PIXELS,
    maxHeight: LONGEST_SIDE_PIXELS,
    quality: 0.9,
    saveToPhotos: false,
  });
  if (errorCode) return { outcome: 'unavailable' };
  const uri = assets?.[0]?.uri;
  return uri ? { outcome: 'taken', uri } : { outcome: 'cancelled' };
}
