import { router } from 'expo-router';

export function openSession(sessionId: string): void {
  router.push({ pathname: '/sessions/[sessionId]', params: { sessionId } });
}
