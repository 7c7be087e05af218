export { ScanHistoryScreen as default } from '@/features/scanner/ScanHistoryScreen';
