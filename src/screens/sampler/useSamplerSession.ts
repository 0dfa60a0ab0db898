import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef } from 'react';

import { showAlert } from '@/src/components/dialogs/dialogs';
import { showToast } from '@/src/components/Toast';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { MAX_SAMPLE_SECONDS } from '@/src/model/limits';
import { getProjectSampleRate } from '@/src/model/song';
import type { TakeResult } from '@/src/recording/recorder';
import { createSamplerSession, type SamplerSession } from '@/src/recording/samplerSession';
import { getUserMessage, reportUnexpectedError } from '@/src/utils/errors';

import { useSamplerOptions } from './useSamplerOptions';

const INTERRUPTION_CAUSES = 'A call, a change of input or leaving Chopwax';

/** A stop that the user did not request gets an alert, because a toast can expire before the user returns to the app. */
function announceTake({ sample, reason, error }: TakeResult, isFocused: boolean): void {
  const outcome = sample
    ? `Everything up to that point is saved as “${sample.name}”.`
    : 'Anything that was recorded will be in your library the next time you open Chopwax.';
  if (error !== null) {
    reportUnexpectedError(error);
    void showAlert('Recording stopped', `${getUserMessage(error)}\n\n${outcome}`);
  } else if (reason === 'length-limit') {
    void showAlert('Recording stopped', `A take can be up to ${MAX_SAMPLE_SECONDS / 60} minutes long. ${outcome}`);
  } else if (reason === 'interruption') {
    void showAlert('Recording interrupted', `${INTERRUPTION_CAUSES} stopped the take. ${outcome}`);
  } else if (sample && !isFocused) showToast(`“${sample.name}” is saved in your library`);
}

function announceDisarm(): void {
  void showAlert(
    'Nothing was recorded',
    `${INTERRUPTION_CAUSES} disarmed the Sampler before a sound reached the threshold. Arm it again to record.`,
  );
}

/** Runs a sampler session while the screen is focused. A finished take opens in the Sample Editor. */
export function useSamplerSession(): SamplerSession {
  const { library, services } = useApplication();
  const editor = useEditor();
  const getProjectPath = useProjectPath();
  const options = useSamplerOptions();
  const isFocused = useRef(false);

  const onTakeEnd = useStableCallback((result: TakeResult) => {
    announceTake(result, isFocused.current);
    if (result.sample && isFocused.current) router.push(getProjectPath(`samples/${result.sample.id}/edit`));
  });

  const session = useMemo(
    () =>
      createSamplerSession({
        library,
        services,
        options,
        onTakeEnd,
        onDisarm: announceDisarm,
        getSampleRate: () => getProjectSampleRate(editor.song.getState().kits, library.samples.getState().items),
        suspendPlayback() {
          if (editor.transport.getState().isPlaying) {
            editor.transport.stopPlayback();
            showToast('Sampling stops the beat');
          }
          editor.engine.interruptOutput();
        },
        resumePlayback: () => editor.engine.resumeOutput().catch(editor.outputError.setState),
      }),
    [library, services, editor, options, onTakeEnd],
  );

  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      void session.startSession();
      return () => {
        isFocused.current = false;
        void session.stopSession();
      };
    }, [session]),
  );
  return session;
}
