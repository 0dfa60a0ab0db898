export { ProjectTabs as default } from '@/src/screens/project/ProjectTabs';
