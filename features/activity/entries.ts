import type { Href } from 'expo-router';
import { t } from 'i18next';

import type { IconName } from '@/components';
import type { Action, ActivityRead } from '@/lib/api';
import { zAction, zRole } from '@/lib/api/generated/zod.gen';

const CATEGORIES = [
  { name: 'assets', icon: 'image-outline', targetTypes: ['asset'] },
  { name: 'folders', icon: 'folder-outline', targetTypes: ['folder'] },
  { name: 'sessions', icon: 'videocam-outline', targetTypes: ['session'] },
  { name: 'streams', icon: 'radio-outline', targetTypes: ['stream'] },
  { name: 'chat', icon: 'chatbubble-outline', targetTypes: ['channel'] },
  { name: 'plan', icon: 'calendar-outline', targetTypes: ['event', 'task'] },
  { name: 'attributes', icon: 'pricetag-outline', targetTypes: ['attribute'] },
  { name: 'members', icon: 'people-outline', targetTypes: ['member', 'invitation'] },
] as const;

type Category = (typeof CATEGORIES)[number];

function isInCategory(action: Action, { targetTypes }: Category): boolean {
  return targetTypes.some((type) => action.startsWith(`${type}.`));
}

function isDeletion(action: Action): boolean {
  return /\.(deleted|cancelled|removed|revoked)$/.test(action);
}

/** The choices of the action filter. */
export const ACTION_FILTERS = [
  { name: 'all', actions: [] },
  { name: 'deletions', actions: zAction.options.filter(isDeletion) },
  { name: 'sharing', actions: zAction.options.filter((action) => action.endsWith('shared')) },
  ...CATEGORIES.map((category) => ({
    name: category.name,
    actions: zAction.options.filter((action) => isInCategory(action, category)),
  })),
] as const;

export function getEntryIcon({ action }: ActivityRead): IconName {
  return CATEGORIES.find((category) => isInCategory(action, category))?.icon ?? 'time-outline';
}

export function describeEntry({ action, userName, targetName, detail }: ActivityRead): string {
  if (action === 'stream.stopped' && targetName === userName) {
    return t('activity.stoppedOwnStream', { name: userName });
  }
  const role = action === 'member.role_changed' ? zRole.safeParse(detail).data : undefined;
  return t(`activity.actions.${action}`, {
    name: userName,
    target: targetName || t('activity.directChat'),
    detail: role ? t(`common.roles.${role}`) : detail,
  });
}

export function findTargetRoute({ action, targetId }: ActivityRead): Href | null {
  if (isDeletion(action)) return /^(asset|folder)\./.test(action) ? '/trash' : null;
  switch (action.split('.')[0]) {
    case 'asset':
      return `/asset/${targetId}`;
    case 'folder':
      return `/folders/${targetId}`;
    case 'session':
      return `/sessions/${targetId}`;
    case 'member':
      return `/members/${targetId}`;
    case 'attribute':
      return '/plan?tab=attributes';
    case 'event':
      return '/plan?tab=calendar';
    case 'task':
      return '/plan?tab=tasks';
    default:
      return null;
  }
}
