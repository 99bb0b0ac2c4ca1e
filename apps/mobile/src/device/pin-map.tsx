import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from '../ui/theme';
import type { MapProps } from './map-props';

/** Android's map crashes without a Google key. */
export const canShowMap =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

const SMALLEST_SPAN_DEGREES = 0.008;

function extent(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, span: Math.max((high - low) * 1.4, SMALLEST_SPAN_DEGREES) };
}

export function PinMap({ pins, selectedId, onSelect }: MapProps) {
  const { colors } = useTheme();
  const lat = extent(pins.map((pin) => pin.lat));
  const lng = extent(pins.map((pin) => pin.lng));
  return (
    <MapView
      key={pins.map((pin) => pin.id).join()}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: lat.middle,
        longitude: lng.middle,
        latitudeDelta: lat.span,
        longitudeDelta: lng.span,
      }}
      pointerEvents={onSelect ? 'auto' : 'none'}
      toolbarEnabled={false}
    >
      {pins.map(({ id, title, label, ...position }) => (
        <Marker
          key={id}
          coordinate={{ latitude: position.lat, longitude: position.lng }}
          title={title}
          description={label}
          pinColor={id === selectedId ? colors.bad.text : colors.primary}
          onPress={() => onSelect?.(id)}
        />
      ))}
    </MapView>
  );
}
