import bassC from './bassC.wav';
import bassDFlat from './bassDFlat.wav';
import bassF from './bassF.wav';
import clap from './clap.wav';
import closedHat from './closedHat.wav';
import crash from './crash.wav';
import keysC from './keysC.wav';
import keysDFlat from './keysDFlat.wav';
import keysF from './keysF.wav';
import kick from './kick.wav';
import openHat from './openHat.wav';
import rim from './rim.wav';
import shaker from './shaker.wav';
import snare from './snare.wav';
import tom from './tom.wav';
import vox from './vox.wav';

export const STARTER_ASSETS = {
  bassC,
  bassDFlat,
  bassF,
  clap,
  closedHat,
  crash,
  keysC,
  keysDFlat,
  keysF,
  kick,
  openHat,
  rim,
  shaker,
  snare,
  tom,
  vox,
};
