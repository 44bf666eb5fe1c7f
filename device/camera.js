import { Camera } from 'expo-camera';
import Viewfinder from './Viewfinder.jsx';

export const camera = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
