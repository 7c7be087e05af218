export { DietScreen as default } from '@/features/settings/ProfileScreens';
