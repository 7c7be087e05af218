export { AdjustmentScreen as default } from '@/features/adjustments/detail/AdjustmentScreen';
