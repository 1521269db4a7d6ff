import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button, Card, Icon, IconCircle, ListRow } from '@/components';
import { spacing } from '@/constants/theme';
import { joinDetails } from '@/lib/format';
import type { Server } from '@/lib/workspace/identity';

interface ServerRowProps {
  server: Server;
  isActive: boolean;
  onPress(): void;
  onRemove(): void;
}

export function ServerRow({ server, isActive, onPress, onRemove }: ServerRowProps): ReactNode {
  const { t } = useTranslation();
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <Button tone="danger" label={t('common.remove')} style={styles.remove} onPress={onRemove} />
      )}
    >
      <Card>
        <ListRow
          title={server.label}
          subtitle={joinDetails(
            new URL(server.baseUrl).host,
            t(server.account ? 'servers.signedIn' : 'servers.signedOut'),
          )}
          leading={<IconCircle icon="cloud-outline" tone={isActive ? 'tonal' : 'neutral'} />}
          trailing={
            isActive ? <Icon name="checkmark-circle" size={24} color="primary" /> : undefined
          }
          accessibilityActions={[{ name: 'remove', label: t('common.remove') }]}
          onAccessibilityAction={onRemove}
          onLongPress={() => !isSwiped && onRemove()}
          onPress={() => !isSwiped && onPress()}
        />
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  remove: { marginLeft: spacing.sm },
});
