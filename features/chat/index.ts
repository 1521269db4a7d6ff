export { ChannelListScreen } from './channels/ChannelListScreen';
export { GroupScreen } from './channels/GroupScreen';
export { NewBroadcastScreen, NewGroupScreen } from './channels/NewChannelScreen';
export { NewChatScreen } from './channels/NewChatScreen';
export { MessageBanner } from './MessageBanner';
export { openChannel } from './navigation';
export { useDirectChannel, useTotalUnreadCount, useUnreadCount } from './queries';
export { ChatThread } from './thread/ChatThread';
export { ThreadScreen } from './thread/ThreadScreen';
