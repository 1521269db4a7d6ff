import {
  createEvent,
  createTask,
  deleteEvent,
  deleteTask,
  type EventRead,
  type TaskRead,
  updateEvent,
  updateTask,
} from '@/lib/api';
import { ignoreNotFound } from '@/lib/api/errors';

import type { OperationDescription, OperationHandlers } from '../types';

export type EventChanges = Partial<Pick<EventRead, 'title' | 'start' | 'end' | 'sessionId'>>;
export type TaskChanges = Partial<Pick<TaskRead, 'title' | 'assigneeId' | 'due' | 'status'>>;

export type PlanOperation =
  | { type: 'event.create'; event: EventRead }
  | { type: 'event.update'; event: EventRead; changes: EventChanges }
  | { type: 'event.delete'; event: EventRead }
  | { type: 'task.create'; task: TaskRead }
  | { type: 'task.update'; task: TaskRead; changes: TaskChanges }
  | { type: 'task.delete'; task: TaskRead };

function describePlanOperation(operation: PlanOperation): OperationDescription {
  const { id, title } = 'event' in operation ? operation.event : operation.task;
  return { subjectId: id, label: title };
}

export const planHandlers: OperationHandlers<PlanOperation> = {
  'event.create': {
    describe: describePlanOperation,
    send: ({ event }, { client }) => createEvent({ client, body: event }),
    invalidates: ['listEvents'],
  },
  'event.update': {
    describe: describePlanOperation,
    send: ({ event, changes }, { client }) =>
      updateEvent({ client, path: { event_id: event.id }, body: changes }),
    invalidates: ['listEvents'],
  },
  'event.delete': {
    describe: describePlanOperation,
    send: ({ event }, { client }) =>
      deleteEvent({ client, path: { event_id: event.id } }).catch(ignoreNotFound),
    invalidates: ['listEvents'],
  },
  'task.create': {
    describe: describePlanOperation,
    send: ({ task }, { client }) => createTask({ client, body: task }),
    invalidates: ['listTasks'],
  },
  'task.update': {
    describe: describePlanOperation,
    send: ({ task, changes }, { client }) =>
      updateTask({ client, path: { task_id: task.id }, body: changes }),
    invalidates: ['listTasks'],
  },
  'task.delete': {
    describe: describePlanOperation,
    send: ({ task }, { client }) =>
      deleteTask({ client, path: { task_id: task.id } }).catch(ignoreNotFound),
    invalidates: ['listTasks'],
  },
};
