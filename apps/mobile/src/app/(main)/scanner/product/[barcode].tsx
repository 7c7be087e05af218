export { ProductLookupScreen as default } from '@/features/scanner/ProductLookupScreen';
