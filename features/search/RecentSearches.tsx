import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListRow, ScreenContent, Section } from '@/components';
import { usePreference, useWorkspace } from '@/features/workspace';
import type { Workspace } from '@/lib/workspace/Workspace';

const MAX_RECENT_SEARCHES = 8;

export function rememberSearch({ preferences }: Workspace, text: string): void {
  if (text === '') return;
  preferences.setState(({ recentSearches }) => ({
    recentSearches: [...new Set([text, ...recentSearches])].slice(0, MAX_RECENT_SEARCHES),
  }));
}

export function RecentSearches({ onSelect }: { onSelect(text: string): void }): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useWorkspace();
  const recentSearches = usePreference('recentSearches');
  if (recentSearches.length === 0) {
    return (
      <EmptyState icon="search" title={t('search.introTitle')} message={t('search.introMessage')} />
    );
  }
  return (
    <ScreenContent>
      <Section
        title={t('search.recent')}
        action={
          <Button
            pill
            tone="link"
            label={t('search.clearRecent')}
            onPress={() => preferences.setState({ recentSearches: [] })}
          />
        }
      >
        {recentSearches.map((text) => (
          <ListRow key={text} icon="time-outline" title={text} onPress={() => onSelect(text)} />
        ))}
      </Section>
    </ScreenContent>
  );
}
