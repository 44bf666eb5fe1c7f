import { Camera } from 'expo-camera';
import { createPermission } from './permission.js';
import Viewfinder from './Viewfinder.jsx';

export const camera = {
  ...createPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  Viewfinder,
};
