export { SamplerScreen as default } from '@/src/screens/sampler/SamplerScreen';
