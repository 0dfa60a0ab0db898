import { AUDIO_BUDGET_BYTES, formatMegabytes, getSongAudioBytes } from '@/src/audio/memoryBudget';
import { showAlert } from '@/src/components/dialogs/dialogs';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';

/** Returns the song's pads that do not fit in the memory budget, and a function that explains this with the sizes. */
export function useUnloadedPads() {
  const { samples } = useApplication().library;
  const { engine, song } = useEditor();
  const unloadedPads = useStore(engine.loading, (state) => state.unloadedPads);

  function showExplanation(): Promise<void> {
    const neededSize = formatMegabytes(getSongAudioBytes(song.getState(), samples.getState().items));
    return showAlert(
      'Too much audio to load',
      `This project’s sounds need ${neededSize} of memory, and the limit is ${formatMegabytes(AUDIO_BUDGET_BYTES)}. ` +
        'The marked pads stay silent until you trim or clear some sounds. Exports and backups still include them.',
    );
  }

  return { unloadedPads, showExplanation };
}
