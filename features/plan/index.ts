export { MyTasksScreen } from './MyTasksScreen';
export { PlanScreen } from './PlanScreen';
export { useReminderSync } from './reminders';
