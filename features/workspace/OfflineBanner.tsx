import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components';
import { spacing } from '@/constants/theme';

import { useIsOnline } from './storeHooks';

/** Belongs directly below a screen's header, and brings its own page margin. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    !useIsOnline() && (
      <Banner icon="cloud-offline-outline" message={t('common.offline')} style={styles.banner} />
    )
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
});
