export { ExportHistoryScreen as default } from '@/src/screens/export-jobs/ExportHistoryScreen';
