import { Directory, File, Paths } from 'expo-file-system';

import type { CameraFile } from '../camera';

/** expo-camera's output directory, on both platforms. Storing a capture moves it out of there. */
const CAMERA_DIRECTORY_NAME = 'Camera';

export function listCameraFiles(): CameraFile[] {
  const directory = new Directory(Paths.cache, CAMERA_DIRECTORY_NAME);
  if (!directory.exists) return [];
  return directory.list().map(({ name }) => {
    // On iOS a listed URI can start with /private, unlike the URI that the camera reports.
    const { uri, extension, creationTime } = new File(directory, name);
    return { uri, extension: extension.slice(1), createdAt: new Date(creationTime ?? Date.now()) };
  });
}
