import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

const PERMISSION_METHODS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
};

type PermissionName = keyof typeof PERMISSION_METHODS;
export type PermissionStatus = `${PermissionResponse['status']}`;

const useStatuses = create<Partial<Record<PermissionName, PermissionStatus>>>(() => ({}));

async function updateStatus(name: PermissionName, method: 'get' | 'request'): Promise<boolean> {
  const { status, granted } = await PERMISSION_METHODS[name][method]();
  useStatuses.setState({ [name]: status });
  return granted;
}

/** Shows the system prompt if the OS allows it, and resolves with true when granted. */
export async function requestDevicePermission(name: PermissionName): Promise<boolean> {
  // Android can pause the app even for a request that shows no prompt, which drops live streams.
  return (await updateStatus(name, 'get')) || updateStatus(name, 'request');
}

/** Returns the current status, which follows changes made in the system settings. */
export function useDevicePermission(
  name: PermissionName,
  { request = false } = {},
): PermissionStatus {
  useEffect(() => {
    void (request ? requestDevicePermission(name) : updateStatus(name, 'get'));
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void updateStatus(name, 'get');
    });
    return () => subscription.remove();
  }, [name, request]);

  return useStatuses((statuses) => statuses[name] ?? 'undetermined');
}
