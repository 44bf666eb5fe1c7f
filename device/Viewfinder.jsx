import { CameraView } from 'expo-camera';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Fills its parent with the back camera and calls `onCode(text)` for each frame with a QR code. */
function Viewfinder({ isTorchOn, onCode, onError }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onError}
    />
  );
}

export default memo(Viewfinder);
