import { useMemo } from 'react';

import { normalizePeaks } from '@/src/dsp/peaks';
import { RETURN_STEM_LABEL, type ExportedFile } from '@/src/model/exportJob';
import { getAudioColor } from '@/src/theme/audioColors';
import { useColors } from '@/src/theme/useColors';

type WaveformFields = Pick<ExportedFile, 'stemLabel' | 'name' | 'colorIndex'> & { waveform: readonly number[] };

/** Returns the color of a file and its waveform at full height, so that a quiet stem is still legible. */
export function useFileWaveform({ stemLabel, name, colorIndex, waveform }: WaveformFields) {
  const colors = useColors();
  const peaks = useMemo(() => normalizePeaks(waveform), [waveform]);
  const isBus = stemLabel === null || stemLabel === RETURN_STEM_LABEL;
  return { peaks, color: isBus ? colors.audio.blue : getAudioColor(colors, name, colorIndex) };
}
