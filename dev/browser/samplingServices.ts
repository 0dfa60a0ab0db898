import type { SamplingServices } from '@/src/platform/sampling';

import { browserMediaPlayer } from './mediaPlayer';

export const browserSamplingServices: SamplingServices = { mediaPlayer: browserMediaPlayer };
