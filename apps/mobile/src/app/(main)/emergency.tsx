export { EmergencyScreen as default } from '@/features/session/EmergencyScreen';
