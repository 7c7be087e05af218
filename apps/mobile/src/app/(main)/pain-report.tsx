export { PainReportScreen as default } from '@/features/checkIn/PainReportScreen';
