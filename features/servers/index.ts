export { AddServerScreen } from './AddServerScreen';
export { ServerListScreen } from './ServerListScreen';
