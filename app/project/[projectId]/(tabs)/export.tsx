export { ExportScreen as default } from '@/src/screens/export/ExportScreen';
