import { Linking, Platform } from 'react-native';
import type { Position } from './location';

export const callPhone = (number: string) => Linking.openURL(`tel:${number}`);

export const openDirections = ({ lat, lng }: Position) =>
  Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=r`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=transit`,
  );

export const openSystemSettings = () => Linking.openSettings();

/** Reports the link that started the app, and each that is opened while it runs. */
export function onLinkOpened(handle: (link: string) => void): void {
  void Linking.getInitialURL().then((link) => link && handle(link));
  Linking.addEventListener('url', ({ url }) => handle(url));
}
