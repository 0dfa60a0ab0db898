export { ProjectsScreen as default } from '@/src/screens/projects/ProjectsScreen';
