import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDeletion, showSettingsToast, useActionMenu } from '@/components';
import { useHasPermission, usePreference, useWorkspace } from '@/features/workspace';
import type { Appointment } from '@/lib/plan/agenda';

import { EventSheet } from './EventSheet';
import { addReminder, canRemind, removeReminder } from './reminders';

export function useAppointmentMenu({ title, start, event, session }: Appointment): {
  sheet: ReactNode;
  openMenu(): void;
} {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showMenu = useActionMenu();
  const canPlan = useHasPermission('plan.manage');
  const canEdit =
    useHasPermission('content.manage_all') || (canPlan && event?.ownerId === workspace.userId);
  const hasReminder = usePreference('remindedSessionIds').some((id) => id === session?.id);
  const [isEditing, setIsEditing] = useState(false);

  async function addToDeviceCalendar(): Promise<void> {
    const endDate = event ? new Date(event.end) : dayjs(start).add(1, 'hour').toDate();
    const hasAccess = await workspace.device.calendar.addEntry({
      title,
      startDate: new Date(start),
      endDate,
    });
    if (!hasAccess) showSettingsToast(t('plan.calendarDenied'));
  }

  async function requestDeletion(): Promise<void> {
    if (event && (await confirmDeletion(title))) {
      await workspace.outbox.enqueue({ type: 'event.delete', event });
    }
  }

  function openMenu(): void {
    showMenu(title, [
      session &&
        hasReminder && {
          label: t('plan.removeReminder'),
          icon: 'notifications-off-outline',
          onPress: () => removeReminder(workspace, session.id),
        },
      session &&
        !hasReminder &&
        canRemind(session) && {
          label: t('plan.addReminder'),
          icon: 'notifications-outline',
          onPress: () => addReminder(workspace, session.id),
        },
      { label: t('plan.addToCalendar'), icon: 'calendar-outline', onPress: addToDeviceCalendar },
      event &&
        canEdit && {
          label: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => setIsEditing(true),
        },
      event &&
        canEdit && {
          label: t('common.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: requestDeletion,
        },
    ]);
  }

  return {
    openMenu,
    sheet: isEditing && <EventSheet event={event} onClose={() => setIsEditing(false)} />,
  };
}
