export { StoreScreen as default } from '@/src/screens/store/StoreScreen';
