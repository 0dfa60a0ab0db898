import Svg, { Path } from 'react-native-svg';

import { DELAY_TAP_COUNT } from '@/src/audio/mixer/effects';
import type { EffectName } from '@/src/audio/mixer/trackStages';
import { MAX_REVERB_SECONDS, TICKS_PER_QUARTER } from '@/src/model/limits';
import type { Project } from '@/src/model/project';
import { useColors } from '@/src/theme/useColors';

const GRAPH_WIDTH = 300;
const GRAPH_HEIGHT = 56;
const GRAPH_TICKS = 8 * TICKS_PER_QUARTER;
const REFLECTION_SECONDS = 0.05;

/** Each lists the time and level, both from 0 to 1, of the bars that picture the effect's response to one hit. */
const RESPONSE_BARS: Record<EffectName, (project: Project) => [number, number][]> = {
  reverb({ reverb }) {
    const length = Math.round(reverb.decaySeconds / REFLECTION_SECONDS);
    return Array.from({ length }, (_, index) => [
      ((index + 1) * REFLECTION_SECONDS) / MAX_REVERB_SECONDS,
      (1 - index / length) ** 2,
    ]);
  },
  delay: ({ delay }) =>
    Array.from({ length: DELAY_TAP_COUNT }, (_, index) => [
      ((index + 1) * delay.timeTicks) / GRAPH_TICKS,
      delay.feedback ** (index / 2),
    ]),
};

function getBarPath([time, level]: [number, number]): string {
  const height = level * (GRAPH_HEIGHT - 16);
  return level > 0 ? `M${2 + time * (GRAPH_WIDTH - 4)} ${(GRAPH_HEIGHT - height) / 2}v${height}` : '';
}

export function ResponseGraph({ effectName, project }: { effectName: EffectName; project: Project }) {
  const colors = useColors();
  const responsePath = RESPONSE_BARS[effectName](project).map(getBarPath).join('');
  return (
    <Svg aria-hidden width="100%" height={GRAPH_HEIGHT} viewBox={`0 0 ${GRAPH_WIDTH} ${GRAPH_HEIGHT}`}>
      <Path d={`M2 ${GRAPH_HEIGHT / 2}H${GRAPH_WIDTH}`} stroke={colors.separator} />
      <Path d={`M2 2V${GRAPH_HEIGHT - 2}`} stroke={colors.inactiveWaveform} strokeWidth={3} strokeLinecap="round" />
      <Path d={responsePath} stroke={colors.audio.cyan} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
