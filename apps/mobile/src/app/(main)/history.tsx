export { HistoryScreen as default } from '@/features/progress/HistoryScreen';
