export { PauseScreen as default } from '@/features/plan/PauseScreen';
