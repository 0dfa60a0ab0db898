import bass from './bass.wav';
import bell from './bell.wav';
import clap from './clap.wav';
import closedHat from './closedHat.wav';
import crash from './crash.wav';
import drumBreak from './drumBreak.wav';
import keys from './keys.wav';
import kick from './kick.wav';
import openHat from './openHat.wav';
import rim from './rim.wav';
import riser from './riser.wav';
import shaker from './shaker.wav';
import snare from './snare.wav';
import strings from './strings.wav';
import tom from './tom.wav';
import vox from './vox.wav';

export const STARTER_ASSETS = {
  bass,
  bell,
  clap,
  closedHat,
  crash,
  drumBreak,
  keys,
  kick,
  openHat,
  rim,
  riser,
  shaker,
  snare,
  strings,
  tom,
  vox,
};
