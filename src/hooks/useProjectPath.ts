import { useEditor } from './useEditor';

/** Returns a function that prefixes a route, such as `pads` or `exports/<id>`, with the open project's path. */
export function useProjectPath(): (route: string) => string {
  const { song } = useEditor();
  return (route) => `/project/${song.getState().project.id}/${route}`;
}
