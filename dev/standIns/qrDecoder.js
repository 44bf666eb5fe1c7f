import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';

/** Gives expo-camera a decoder from the preview server. Otherwise it downloads one from a CDN. */
export function installQrDecoder() {
  prepareZXingModule({ overrides: { locateFile: (fileName) => `/${fileName}` } });
  globalThis.BarcodeDetector ??= BarcodeDetector;
}
