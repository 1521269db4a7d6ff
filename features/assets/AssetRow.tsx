import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components';
import { radius } from '@/constants/theme';
import type { LibraryAsset } from '@/lib/library/types';

import { AssetImage } from './AssetImage';

type AssetRowProps = { asset: LibraryAsset } & Omit<ComponentProps<typeof ListRow>, 'title'>;

export function AssetRow({ asset, ...props }: AssetRowProps): ReactNode {
  return (
    <ListRow
      title={asset.title}
      leading={<AssetImage asset={asset} style={styles.thumbnail} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radius.md },
});
