export { SampleLibraryScreen as default } from '@/src/screens/sample-library/SampleLibraryScreen';
