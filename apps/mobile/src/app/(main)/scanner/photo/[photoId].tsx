export { PhotoScreen as default } from '@/features/scanner/PhotoScreen';
