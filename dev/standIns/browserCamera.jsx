import { camera } from '../../device/camera.js';
import CardPicker from './CardPicker.jsx';

const isPickerRequested = new URLSearchParams(window.location.search).has('no-webcam');
let isPickerActive = false;

async function shouldUsePicker() {
  if (isPickerRequested) return true;
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (devices.some((device) => device.kind === 'videoinput')) return false;
  const permission = await navigator.permissions.query({ name: 'camera' });
  return permission.state !== 'denied';
}

/** The real camera adapter if there is a webcam. Otherwise the viewfinder lists cards to click. */
export const browserCamera = {
  async requestPermission() {
    isPickerActive = await shouldUsePicker();
    return isPickerActive || camera.requestPermission();
  },
  hasPermission: async () => isPickerActive || camera.hasPermission(),
  Viewfinder: (props) =>
    isPickerActive ? <CardPicker {...props} /> : <camera.Viewfinder {...props} />,
};
