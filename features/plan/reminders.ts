import dayjs from 'dayjs';
import { t } from 'i18next';
import { useEffect } from 'react';

import { showSettingsToast, showToast } from '@/components';
import { useSessions } from '@/features/sessions';
import { usePreference, useWorkspace } from '@/features/workspace';
import type { SessionRead } from '@/lib/api';
import type { Workspace } from '@/lib/workspace/Workspace';

const LEAD_MINUTES = 10;

function getReminderDate(session: SessionRead): Date {
  return dayjs(session.startsAt).subtract(LEAD_MINUTES, 'minute').toDate();
}

export function canRemind(session: SessionRead): boolean {
  return session.state === 'scheduled' && getReminderDate(session) > new Date();
}

export async function addReminder(
  { device, preferences }: Workspace,
  sessionId: string,
): Promise<void> {
  if (!(await device.reminders.requestAccess())) {
    return showSettingsToast(t('plan.notificationsDenied'));
  }
  preferences.setState(({ remindedSessionIds }) => ({
    remindedSessionIds: [...remindedSessionIds, sessionId],
  }));
  showToast(t('plan.reminderAdded', { minutes: LEAD_MINUTES }));
}

export async function removeReminder(
  { device, preferences }: Workspace,
  sessionId: string,
): Promise<void> {
  await device.reminders.cancelReminder(sessionId);
  preferences.setState(({ remindedSessionIds }) => ({
    remindedSessionIds: remindedSessionIds.filter((id) => id !== sessionId),
  }));
}

/** Schedules the chosen reminders, and moves or cancels each when its session changes. */
export function useReminderSync(): void {
  const workspace = useWorkspace();
  const remindedSessionIds = usePreference('remindedSessionIds');
  const { data: sessions } = useSessions({ state: 'scheduled' });

  useEffect(() => {
    if (!sessions) return;
    for (const id of remindedSessionIds) {
      const session = sessions.find((candidate) => candidate.id === id);
      if (session && canRemind(session)) {
        const body = t('plan.reminderBody', { minutes: LEAD_MINUTES });
        void workspace.device.reminders.scheduleReminder({
          id,
          title: session.title,
          body,
          date: getReminderDate(session),
        });
      } else {
        void removeReminder(workspace, id);
      }
    }
  }, [workspace, remindedSessionIds, sessions]);
}
