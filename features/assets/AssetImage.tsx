import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName, useColors } from '@/components';
import { ServerImage, useWorkspace } from '@/features/workspace';
import type { AssetKind } from '@/lib/api';
import type { LibraryAsset } from '@/lib/library/types';

const FADE_DURATION_MS = 120;
/** Android throws when it draws a bitmap of over 100 MiB, at 4 bytes a pixel. */
const MAX_BITMAP_PIXEL_COUNT = 25_000_000;
export const KIND_ICONS: Record<AssetKind, IconName> = {
  photo: 'image',
  video: 'videocam',
  clip: 'cut',
  document: 'document-text',
};

interface AssetImageProps {
  asset: LibraryAsset;
  variant?: 'thumbnail' | 'preview';
  contentFit?: ImageContentFit;
  /** Decodes more pixels than the view has, if the phone can draw them. */
  isZoomed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the phone's copy if there is one, else the server's image, else an icon for the kind. */
export function AssetImage({
  asset,
  variant = 'thumbnail',
  contentFit = 'cover',
  isZoomed = false,
  style,
}: AssetImageProps): ReactNode {
  const colors = useColors();
  const { device, deviceFiles } = useWorkspace();
  const { deviceCopy, remote, kind, width, height } = asset;
  const isDocument = kind === 'document';
  const fitsInBitmap = !!width && !!height && width * height <= MAX_BITMAP_PIXEL_COUNT;
  const imageProps = {
    allowDownscaling: !(isZoomed && fitsInBitmap),
    contentFit,
    contentPosition: isDocument && contentFit === 'cover' ? 'top' : 'center',
    transition: FADE_DURATION_MS,
    accessibilityLabel: '',
    style: StyleSheet.absoluteFill,
  } as const;
  const placeholderColor =
    remote?.placeholderColor ?? (isDocument ? colors.primaryContainer : colors.surfaceVariant);

  function findDeviceUri(): string | null {
    if (!deviceCopy) return null;
    const { thumbnailPath } = deviceCopy;
    // A thumbnail proves that the phone decodes the format. A new JPEG need not wait for one.
    const isDecodable = !!thumbnailPath || (asset.mime === 'image/jpeg' && !remote?.hasPreview);
    if (variant === 'preview' && kind === 'photo' && isDecodable) {
      return deviceFiles.getOriginalUri(deviceCopy);
    }
    return thumbnailPath ? device.files.getUri(thumbnailPath) : null;
  }

  function renderContent(): ReactNode {
    const uri = findDeviceUri();
    if (uri) {
      return (
        <Image source={{ uri }} recyclingKey={asset.id} cachePolicy="memory" {...imageProps} />
      );
    }
    if (remote?.hasPreview) {
      return (
        <ServerImage path={`/assets/${asset.id}/${variant}`} orgId={remote.orgId} {...imageProps} />
      );
    }
    return (
      <Icon
        name={KIND_ICONS[kind]}
        size={variant === 'preview' ? 64 : 30}
        color={isDocument ? 'primary' : 'outline'}
      />
    );
  }

  return (
    <View
      style={[styles.frame, contentFit === 'cover' && { backgroundColor: placeholderColor }, style]}
    >
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
