import * as Location from 'expo-location';

export interface Position {
  lat: number;
  lng: number;
}

/** About 100 m: enough to order shifts, and too coarse to find a front door. */
const coarse = (degrees: number): number => Number(degrees.toFixed(3));

export const askForLocation = (): Promise<boolean> =>
  Location.requestForegroundPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );

/** Never prompts. Null without permission or a fix, and the app then orders shifts by time. */
export async function currentPosition(): Promise<Position | null> {
  try {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    return { lat: coarse(coords.latitude), lng: coarse(coords.longitude) };
  } catch {
    return null;
  }
}
