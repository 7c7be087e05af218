export { LabelScreen as default } from '@/features/scanner/LabelScreen';
