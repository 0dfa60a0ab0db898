export { KitsScreen as default } from '@/src/screens/kits/KitsScreen';
