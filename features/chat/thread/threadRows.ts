import dayjs from 'dayjs';

import type { ThreadMessage } from '@/lib/chat/mergeMessages';

const MAX_GROUP_GAP_MINUTES = 5;

export interface ThreadRow {
  message: ThreadMessage;
  isOwn: boolean;
  startsDay: boolean;
  startsUnread: boolean;
  /** A group is a run of one sender's messages in quick succession. */
  startsGroup: boolean;
  endsGroup: boolean;
}

/** `messages` and the result are oldest first. */
export function buildThreadRows(
  messages: ThreadMessage[],
  ownUserId: string,
  unreadAfter: number,
): ThreadRow[] {
  const firstUnread = messages.find(
    ({ sequence, userId }) => sequence > unreadAfter && userId !== ownUserId,
  );
  const rows = messages.map((message, index) => {
    const previous = messages[index - 1];
    const time = dayjs(message.createdAt);
    const startsDay = !previous || !time.isSame(previous.createdAt, 'day');
    const startsUnread = message === firstUnread;
    const continuesGroup =
      previous?.userId === message.userId &&
      time.diff(previous.createdAt, 'minute') < MAX_GROUP_GAP_MINUTES;
    const startsGroup = startsDay || startsUnread || !continuesGroup;
    return { message, isOwn: message.userId === ownUserId, startsDay, startsUnread, startsGroup };
  });
  return rows.map((row, index) => ({ ...row, endsGroup: rows[index + 1]?.startsGroup ?? true }));
}
