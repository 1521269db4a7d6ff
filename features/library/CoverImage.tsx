import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, useColors } from '@/components';
import { ServerImage, useUserData, useWorkspace } from '@/features/workspace';

/** The thumbnail of an asset that is known only by its id, such as a folder's cover. */
export function CoverImage({
  assetId,
  style,
}: {
  assetId: string | null;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const colors = useColors();
  const { files } = useWorkspace().device;
  const thumbnailPath = useUserData((data) => data.assets.get(assetId ?? '')?.thumbnailPath);
  return (
    <View style={[styles.frame, { backgroundColor: colors.primaryContainer }, style]}>
      <Icon name="folder" size={36} color="accent" />
      {!!thumbnailPath && (
        <Image
          source={{ uri: files.getUri(thumbnailPath) }}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {!thumbnailPath && !!assetId && (
        <ServerImage
          path={`/assets/${assetId}/thumbnail`}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
