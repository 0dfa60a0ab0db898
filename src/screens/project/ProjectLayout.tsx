import { useCallback, useEffect } from 'react';

import { Button } from '@/src/components/Button';
import { dialogStack, dismissDialogs } from '@/src/components/dialogs/dialogStack';
import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { Screen, ScreenHeader } from '@/src/components/Screen';
import { ScreenStack } from '@/src/components/ScreenStack';
import { pressStarts } from '@/src/components/Touchable';
import { openProjectEditor } from '@/src/editor/projectEditor';
import { useApplication } from '@/src/hooks/useApplication';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { EditorContext } from '@/src/hooks/useEditor';
import { getUserMessage, reportUnexpectedError } from '@/src/utils/errors';

/** Opens a project for the screens below it and closes it when they are left. */
export function ProjectLayout({ projectId }: { projectId: string }) {
  const application = useApplication();
  const openEditor = useCallback(
    async (signal: AbortSignal) => {
      const editor = await openProjectEditor(application, projectId);
      const closeEditor = () => void editor.close().catch(reportUnexpectedError);
      signal.addEventListener('abort', closeEditor);
      if (signal.aborted) closeEditor();
      // Starting the output now keeps the first hit from being delayed or dropped.
      else editor.engine.resumeOutput().catch(editor.outputError.setState);
      return editor;
    },
    [application, projectId],
  );
  const { value: editor, error, isPending, reloadValue } = useAsyncValue(openEditor);
  // A dialog that outlived the project would edit a closed editor.
  useEffect(() => dismissDialogs, []);
  // Both precede renders that can take longer than the lookahead.
  useEffect(() => editor && pressStarts.addListener(editor.transport.extendLookahead), [editor]);
  useEffect(() => editor && dialogStack.subscribe(editor.transport.extendLookahead), [editor]);

  if (editor) {
    return (
      <EditorContext value={editor}>
        <ScreenStack hasBackGesture={false} />
      </EditorContext>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={application.library.projects.getState().items.get(projectId)?.project.name ?? 'Project'} />
      {isPending ? (
        <LoadingState label="Opening project" />
      ) : (
        <EmptyState icon="error" title="Can’t open this project" message={getUserMessage(error)}>
          <Button label="Try again" onPress={reloadValue} />
        </EmptyState>
      )}
    </Screen>
  );
}
