export { EatingOutScreen as default } from '@/features/eatingOut/EatingOutScreen';
