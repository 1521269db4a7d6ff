import { Asset, AssetField, MediaType, Query, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { Gallery } from '../gallery';

const ANDROID_11_API_LEVEL = 30;

/** Android derives the MIME type from the URI, and finds none if it has these characters. */
function encodePunctuation(uri: string): string {
  return uri.replace(/[!$&'+,;=@~]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);
}

export const nativeGallery: Gallery = {
  async requestAccess(mode) {
    // From Android 11 saving needs no permission, but the library would ask for photo locations.
    const canAlwaysWrite = Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL;
    if (mode === 'write' && canAlwaysWrite) return true;
    const permission = await requestPermissionsAsync(mode === 'write', ['photo', 'video']);
    return permission.granted || permission.accessPrivileges === 'limited';
  },

  async listItems(offset, limit) {
    const items = await new Query()
      .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
      .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
      .limit(limit)
      .offset(offset)
      .exeForMetadata();
    return items.map((item) => {
      const isVideo = item.mediaType === MediaType.VIDEO;
      return {
        id: item.id,
        fileName: item.filename ?? (isVideo ? 'video.mp4' : 'photo.jpg'),
        createdAt: item.creationTime,
        durationMs: isVideo ? (item.duration ?? 0) : null,
      };
    });
  },

  async readOriginal(id) {
    const asset = new Asset(id);
    const [uri, mediaType] = await Promise.all([asset.getUri(), asset.getMediaType()]);
    // `getLocation` reads EXIF only. The server reads a video's location after the upload.
    const location = mediaType === MediaType.IMAGE ? await asset.getLocation() : null;
    return { uri, location: location && { lat: location.latitude, lng: location.longitude } };
  },

  async saveFile(uri) {
    await Asset.create(encodePunctuation(uri));
  },
};
