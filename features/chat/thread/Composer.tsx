import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Banner, createThemedStyles, IconButton, showErrorToast, useColors } from '@/components';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { MIN_TOUCH_SIZE, palette, radius, spacing, typography } from '@/constants/theme';
import type { MessageContent } from '@/lib/chat/messageCommands';

import { AttachmentButton } from './AttachmentButton';
import { useDraft } from './useDraft';

interface ComposerProps {
  channelId: string;
  isReadOnly: boolean;
  onSend(content: MessageContent): Promise<void>;
  onOpenCamera(): void;
}

export function Composer({
  channelId,
  isReadOnly,
  onSend,
  onOpenCamera,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [draft, setDraft] = useDraft(channelId);
  const body = draft.trim();
  const isTooLong = [...body].length > MAX_MESSAGE_LENGTH;
  const canSend = !isReadOnly && body !== '' && !isTooLong;

  function sendText(): void {
    setDraft('');
    onSend({ body }).catch((error) => {
      setDraft(draft);
      showErrorToast(error);
    });
  }

  function sendAsset(assetId: string): void {
    onSend({ body: '', assetId }).catch(showErrorToast);
  }

  return (
    <View style={styles.composer}>
      {isReadOnly && <Banner icon="megaphone-outline" message={t('chat.readOnly')} />}
      {isTooLong && (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          message={t('common.tooLong', { maxLength: MAX_MESSAGE_LENGTH })}
        />
      )}
      <View style={styles.row}>
        <AttachmentButton
          disabled={isReadOnly}
          onOpenCamera={onOpenCamera}
          onPickAsset={sendAsset}
        />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          aria-disabled={isReadOnly}
          editable={!isReadOnly}
          placeholder={t(isReadOnly ? 'chat.readOnlyPlaceholder' : 'chat.message')}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={palette.accent}
          maxFontSizeMultiplier={2}
          value={draft}
          style={[styles.input, isReadOnly && styles.disabledInput]}
          onChangeText={setDraft}
        />
        <IconButton
          icon="paper-plane"
          tone={canSend ? 'primary' : 'neutral'}
          label={t('chat.send')}
          disabled={!canSend}
          onPress={sendText}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 124,
    marginRight: spacing.sm,
    paddingHorizontal: 14,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    color: colors.onSurface,
  },
  disabledInput: { backgroundColor: colors.surfaceVariant },
}));
