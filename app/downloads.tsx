export { DownloadsScreen as default } from '@/src/screens/downloads/DownloadsScreen';
