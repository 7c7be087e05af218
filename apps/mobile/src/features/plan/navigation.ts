import { router } from 'expo-router';

export function openWeekLog(week: number): void {
  router.push({ pathname: '/adjustments', params: { week } });
}

export function openSession(sessionId: string): void {
  router.push({ pathname: '/session/[sessionId]', params: { sessionId } });
}

export function openPlayer(sessionId: string): void {
  router.push({ pathname: '/player/[sessionId]', params: { sessionId } });
}

export function openCheckIn(sessionId: string): void {
  router.push({ pathname: '/check-in/[sessionId]', params: { sessionId } });
}
