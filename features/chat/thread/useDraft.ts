import { usePreference, useWorkspace } from '@/features/workspace';

/** The unsent text of a channel, which survives navigation and a restart. */
export function useDraft(channelId: string): [string, (text: string) => void] {
  const { preferences } = useWorkspace();
  const draftsByChannelId = usePreference('draftsByChannelId');

  function setDraft(text: string): void {
    preferences.setState((current) => ({
      draftsByChannelId: { ...current.draftsByChannelId, [channelId]: text || undefined },
    }));
  }

  return [draftsByChannelId[channelId] ?? '', setDraft];
}
