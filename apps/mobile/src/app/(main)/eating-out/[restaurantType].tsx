export { RestaurantScreen as default } from '@/features/eatingOut/RestaurantScreen';
