import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Button, Card, SwitchRow, Text } from '@/components';
import { requestDevicePermission, useDevicePermission } from '@/lib/device/useDevicePermission';

export function LocationCard({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange(isOn: boolean): void;
}): ReactNode {
  const { t } = useTranslation();
  const isDenied = useDevicePermission('location') === 'denied';
  return (
    <Card>
      <SwitchRow
        icon="location-outline"
        title={t('streaming.shareLocation')}
        value={isOn}
        disabled={isDenied}
        onChange={async (isRequested) =>
          onChange(isRequested && (await requestDevicePermission('location')))
        }
      />
      {isDenied && (
        <>
          <Text variant="caption" color="onSurfaceVariant">
            {t('streaming.locationDenied')}
          </Text>
          <Button
            pill
            tone="link"
            label={t('common.openSettings')}
            style={styles.link}
            onPress={() => Linking.openSettings()}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
