export { HealthDashboardScreen as default } from '@/features/health/HealthDashboardScreen';
