export { GoalEditScreen as default } from '@/features/goal/GoalEditScreen';
