export { ScanResultScreen as default } from '@/features/scanner/ScanResultScreen';
