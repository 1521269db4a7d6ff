export { MyTasksChip } from './MyTasksChip';
export { TaskBoard } from './TaskBoard';
export { AgendaTaskRow, TaskRow } from './TaskRow';
export { TaskSheet } from './TaskSheet';
export { useAssignmentNotices, useTasks } from './useTasks';
