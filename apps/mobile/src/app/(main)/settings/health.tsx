export { HealthPermissionsScreen as default } from '@/features/health/HealthPermissionsScreen';
