export { MetricDetailScreen as default } from '@/features/health/MetricDetailScreen';
