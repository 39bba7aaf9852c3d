import { useQuery } from '@tanstack/react-query';
import { Camera, PermissionStatus } from 'expo-camera';
import { queryClient } from './api';

const queryKey = ['camera denied'];

/** Whether the user has refused the camera. It never prompts, and looks again on return from Settings. */
export function useCameraDenied(): boolean {
  const queryFn = async () => (await Camera.getCameraPermissionsAsync()).status === PermissionStatus.DENIED;
  return useQuery({ queryKey, queryFn, staleTime: 0 }).data ?? false;
}

/** Call it on a tap. */
export async function askForCamera(): Promise<boolean> {
  const { granted, status } = await Camera.requestCameraPermissionsAsync();
  queryClient.setQueryData(queryKey, status === PermissionStatus.DENIED);
  return granted;
}
