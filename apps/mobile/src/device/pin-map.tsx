import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { Text } from '../ui/text';
import { radius, space, useTheme } from '../ui/theme';
import type { Bounds } from './bounds';
import { type MapProps, pinColors } from './map-props';

/** Android's map crashes without a Google key. */
export const canShowMap =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

const toRegion = ({ south, west, north, east }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const toBounds = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds => ({
  south: latitude - latitudeDelta / 2,
  west: longitude - longitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  east: longitude + longitudeDelta / 2,
});

export function PinMap({ pins, frame, selectedId, onSelect, onMove }: MapProps) {
  const { colors } = useTheme();
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) map.current?.animateToRegion(toRegion(frame));
  }, [isReady, frame]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(frame)}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onMove?.(toBounds(region))}
      pointerEvents={onSelect ? 'auto' : 'none'}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Bounds describe only a map that is flat and has north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {pins.map((pin) => {
        const { ground, ink } = pinColors(pin, pin.id === selectedId, colors);
        return (
          <Marker
            key={pin.id}
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            accessibilityLabel={pin.title}
            pinColor={ground}
            onPress={() => onSelect?.(pin.id)}
          >
            {pin.label ? (
              <View style={[styles.label, { backgroundColor: ground, borderColor: ink }]}>
                <Text size="small" bold color={ink}>
                  {pin.label}
                </Text>
              </View>
            ) : null}
          </Marker>
        );
      })}
    </MapView>
  );
}

const styles = StyleSheet.create({
  label: { padding: space.sm, borderRadius: radius.pill, borderWidth: 2 },
});
