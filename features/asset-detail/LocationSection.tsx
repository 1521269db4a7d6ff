import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { copyText, Icon, ListRow, Section } from '@/components';
import { formatCoordinates } from '@/lib/format';
import { getAssetLocation } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';

export function LocationSection({ asset }: { asset: LibraryAsset; canManage: boolean }): ReactNode {
  const { t } = useTranslation();
  const location = getAssetLocation(asset);
  return (
    <Section title={t('assets.location')}>
      {location ? (
        <ListRow
          icon="location"
          title={formatCoordinates(location)}
          subtitle={t(`assets.locationSources.${asset.locationSource}`)}
          trailing={<Icon name="copy-outline" size={18} />}
          onPress={() => copyText(formatCoordinates(location))}
        />
      ) : (
        <ListRow icon="location-outline" color="onSurfaceVariant" title={t('assets.noLocation')} />
      )}
    </Section>
  );
}
