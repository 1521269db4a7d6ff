import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';

import { createThemedStyles, showErrorToast, Text } from '@/components';
import { radius, spacing } from '@/constants/theme';
import type { ThreadMessage } from '@/lib/chat/mergeMessages';

import { AssetCard } from './AssetCard';
import { splitLinks } from './links';
import { MessageNotice } from './MessageNotice';
import { useMessageMenu } from './useMessageMenu';

export function MessageBubble({
  message,
  isOwn,
}: {
  message: ThreadMessage;
  isOwn: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showMenu = useMessageMenu(message);
  if (message.isDeleted) return <MessageNotice icon="trash-outline" text={t('chat.deleted')} />;

  const segments = splitLinks(message.body).map(({ text, url }, index) =>
    url ? (
      <Text
        key={index}
        role="link"
        style={styles.link}
        onPress={() => Linking.openURL(url).catch(showErrorToast)}
        onLongPress={showMenu}
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );
  return (
    <View style={[styles.parts, isOwn && styles.ownParts]}>
      {message.hasAttachment && <AssetCard assetId={message.assetId} onLongPress={showMenu} />}
      {segments.length > 0 && (
        <Pressable
          accessibilityHint={t('chat.messageHint')}
          style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
          onLongPress={showMenu}
        >
          <Text>{segments}</Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  parts: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
  ownParts: { alignItems: 'flex-end' },
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: radius.lg },
  ownBubble: { borderBottomRightRadius: 2, backgroundColor: colors.ownBubble },
  otherBubble: { borderTopLeftRadius: 2, backgroundColor: colors.otherBubble },
  link: { textDecorationLine: 'underline' },
}));
