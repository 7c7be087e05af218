export { AdjustmentLogScreen as default } from '@/features/adjustments/AdjustmentLogScreen';
