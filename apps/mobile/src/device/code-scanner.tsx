import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

export interface ScannerProps {
  /** Called again and again while a code is in view. */
  onScan: (text: string) => void;
  /** There is no camera, or it is not allowed. */
  onUnavailable: () => void;
}

/** Fills its parent with the camera's picture. */
export function CodeScanner({ onScan, onUnavailable }: ScannerProps) {
  const [permission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;
  useEffect(() => {
    if (isDenied) onUnavailable();
  }, [isDenied, onUnavailable]);
  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onUnavailable}
    />
  );
}
