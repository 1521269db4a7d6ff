import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components';

import { getMemberRowProps } from './memberRow';
import { MemberSearchList } from './MemberSearchList';

interface MemberChecklistProps {
  excludedIds: string[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function MemberChecklist({
  excludedIds,
  selectedIds,
  onChange,
}: MemberChecklistProps): ReactNode {
  function toggleMember(userId: string): void {
    const otherIds = selectedIds.filter((id) => id !== userId);
    onChange(selectedIds.includes(userId) ? otherIds : [...otherIds, userId]);
  }

  return (
    <MemberSearchList
      excludedIds={excludedIds}
      renderMember={(member) => (
        <ChoiceRow
          key={member.userId}
          role="checkbox"
          selected={selectedIds.includes(member.userId)}
          onPress={() => toggleMember(member.userId)}
          {...getMemberRowProps(member)}
        />
      )}
    />
  );
}
