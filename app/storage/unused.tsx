export { UnusedSoundsScreen as default } from '@/src/screens/storage/UnusedSoundsScreen';
