import { useMemo } from 'react';

import type { SliderProps } from '@/src/components/Slider';
import { showToast } from '@/src/components/Toast';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { getSelectedTrack } from '@/src/editor/selection';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import type { MixerControl } from '@/src/model/mixer';
import { getLane } from '@/src/sequencing/automation';
import type { ReadableStore } from '@/src/utils/store';

import { CONTROL_SLIDERS } from './controlSliders';

const FOLLOW_INTERVAL_MS = 80;

function createValueStore(editor: ProjectEditor, trackId: string, name: MixerControl): ReadableStore<number> {
  const { song, controls, transport } = editor;
  const getTrack = () => getSelectedTrack(song.getState(), trackId);
  const readValue = () => controls.getCurrentValue(getTrack(), name);
  // A value that follows its lane differs on every read, so it is sampled.
  let value = readValue();
  return {
    getState: () => value,
    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function sampleValue() {
        clearTimeout(timer);
        if (transport.getState().isPlaying && getLane(getTrack(), name))
          timer = setTimeout(sampleValue, FOLLOW_INTERVAL_MS);
        value = readValue();
        listener();
      }
      const subscriptions = [
        song.subscribe(sampleValue),
        transport.subscribe(sampleValue),
        controls.holdChanges.addListener(sampleValue),
      ];
      sampleValue();
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        clearTimeout(timer);
      };
    },
  };
}

/** Returns the props of the slider for a control of a track. The slider follows the control's lane in playback. */
export function useTrackControl(trackId: string, name: MixerControl): SliderProps {
  const editor = useEditor();
  const value = useStore(useMemo(() => createValueStore(editor, trackId, name), [editor, trackId, name]));
  const target = { scope: 'track', trackId, name } as const;
  return {
    ...CONTROL_SLIDERS[name],
    value,
    onChangeStart: () => editor.controls.holdControl(target),
    onChange: (nextValue) => editor.setParameter(target, nextValue),
    onChangeEnd() {
      if (editor.controls.isMoveTemporary(target))
        showToast('This control is automated. Change it in the Sequencer’s Song view.');
      editor.controls.releaseControl(target);
    },
  };
}
