import { Camera } from 'expo-camera';
import { optionalPermission } from './permissions';

export const { useRefused: useCameraDenied, ask: askForCamera } = optionalPermission(
  Camera.getCameraPermissionsAsync,
  Camera.requestCameraPermissionsAsync,
);
