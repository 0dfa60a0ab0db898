export { SequencerScreen as default } from '@/src/screens/sequencer/SequencerScreen';
