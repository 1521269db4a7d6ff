import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';

interface PlayButtonProps {
  isPlaying: boolean;
  size?: number;
  onPlay(): void;
  onPause(): void;
}

export function PlayButton({ isPlaying, size, onPlay, onPause }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const action = isPlaying ? 'pause' : 'play';
  return (
    <IconButton
      icon={action}
      tone="inverse"
      label={t(`playback.${action}`)}
      size={size}
      onPress={isPlaying ? onPause : onPlay}
    />
  );
}
