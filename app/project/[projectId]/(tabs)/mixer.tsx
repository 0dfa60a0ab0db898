export { MixerScreen as default } from '@/src/screens/mixer/MixerScreen';
