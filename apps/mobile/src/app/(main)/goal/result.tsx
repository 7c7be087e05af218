export { GoalResultScreen as default } from '@/features/goal/GoalResultScreen';
