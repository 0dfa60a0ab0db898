export { PadsScreen as default } from '@/src/screens/pads/PadsScreen';
