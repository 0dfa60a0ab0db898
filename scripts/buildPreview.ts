import { runExpo } from './runExpo';

runExpo('dev', 'export', '--platform', 'web', '--output-dir', 'dist');
console.log('Built the browser preview in dev/dist');
