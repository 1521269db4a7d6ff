import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';

import { Banner, createThemedStyles, IconButton, showErrorToast, useColors } from '@/components';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { MIN_TOUCH_SIZE, palette, radius, spacing, typography } from '@/constants/theme';
import { SharedAssetPicker } from '@/features/asset-sharing';
import type { MessageContent } from '@/lib/chat/messageCommands';

import { useDraft } from './useDraft';

interface ComposerProps {
  channelId: string;
  isReadOnly: boolean;
  onSend(content: MessageContent): Promise<void>;
}

export function Composer({ channelId, isReadOnly, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [draft, setDraft] = useDraft(channelId);
  const [isPickingAsset, setIsPickingAsset] = useState(false);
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

  function openAssetPicker(): void {
    Keyboard.dismiss();
    setIsPickingAsset(true);
  }

  function sendAsset(assetId: string): void {
    setIsPickingAsset(false);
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
        <IconButton
          icon="images"
          tone="link"
          label={t('chat.sendAsset')}
          disabled={isReadOnly}
          onPress={openAssetPicker}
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
      {isPickingAsset && (
        <SharedAssetPicker
          title={t('chat.sendAsset')}
          onPick={sendAsset}
          onClose={() => setIsPickingAsset(false)}
        />
      )}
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
