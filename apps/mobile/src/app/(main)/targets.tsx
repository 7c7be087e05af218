export { TargetsScreen as default } from '@/features/nutrition/targets/TargetsScreen';
