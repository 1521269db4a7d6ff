import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryPlaceholder, Text, TextField } from '@/components';
import { useMembers } from '@/features/workspace';
import type { MemberRead } from '@/lib/api';

/** The rows are not virtualised, so a large organisation is narrowed by searching. */
const MAX_ROW_COUNT = 50;

interface MemberSearchListProps {
  excludedIds: string[];
  renderMember(member: MemberRead): ReactElement;
}

export function MemberSearchList({ excludedIds, renderMember }: MemberSearchListProps): ReactNode {
  const { t } = useTranslation();
  const query = useMembers();
  const [searchText, setSearchText] = useState('');
  if (!query.data) return <QueryPlaceholder query={query} />;

  const matches = query.data.filter(
    ({ userId, displayName }) =>
      !excludedIds.includes(userId) &&
      displayName.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <>
      <TextField
        label={t('chat.findPeople')}
        placeholder={t('common.name')}
        autoCorrect={false}
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
      />
      <View>{matches.slice(0, MAX_ROW_COUNT).map(renderMember)}</View>
      {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
        <Text color="onSurfaceVariant" centered>
          {t(matches.length === 0 ? 'chat.noPeople' : 'chat.morePeople')}
        </Text>
      )}
    </>
  );
}
