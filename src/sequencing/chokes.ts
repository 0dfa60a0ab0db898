import { compareVoices, type Voice } from './voices';

/** Applies mute groups and mono pads, for playback and export alike. */
export interface ChokeResolver {
  /** Resolves the chokes between `voice` and the voices added so far, which may start before or after it. */
  addVoice(voice: Voice): void;
  /** Call it before changing the `pad` or `track` of `voice`. */
  removeVoice(voice: Voice): void;
}

/** Returns a key that is equal for voices that can choke each other, or null. Mute groups work per kit, across tracks. */
function getGroupKey({ track, pad }: Voice): string | null {
  if (pad.muteGroup !== 0) return `${track.kitId}:group${pad.muteGroup}`;
  return pad.voiceMode === 'mono' ? `${track.kitId}:pad${pad.index}` : null;
}

/** Both voices have the same group key. */
function isChokedBy(earlierVoice: Voice, laterVoice: Voice): boolean {
  return earlierVoice.pad.index !== laterVoice.pad.index || laterVoice.pad.voiceMode === 'mono';
}

function setChokeOffset(voice: Voice, chokingVoice: Voice): void {
  voice.chokeOffset = Math.min(voice.chokeOffset, chokingVoice.startFrame - voice.startFrame);
}

/** `chokeVoice` receives each choked voice with a voice that chokes it. Of several, the earliest one counts. */
export function createChokeResolver(chokeVoice = setChokeOffset): ChokeResolver {
  /** Each list is ordered by `compareVoices`. */
  const voicesByGroup = new Map<string | null, Voice[]>();
  return {
    addVoice(voice) {
      const groupKey = getGroupKey(voice);
      if (groupKey === null) return;
      const voices = voicesByGroup.get(groupKey) ?? [];
      voicesByGroup.set(groupKey, voices);
      const previousIndex = voices.findLastIndex((other) => compareVoices(other, voice) <= 0);
      for (let index = previousIndex; index >= 0 && isChokedBy(voices[index], voice); index--) {
        // A voice that its successor chokes is already silent, as are all before it.
        if (index < previousIndex && isChokedBy(voices[index], voices[index + 1])) break;
        chokeVoice(voices[index], voice);
      }
      const chokingVoice = voices.slice(previousIndex + 1).find((other) => isChokedBy(voice, other));
      if (chokingVoice) chokeVoice(voice, chokingVoice);
      voices.splice(previousIndex + 1, 0, voice);
    },

    removeVoice(voice) {
      const voices = voicesByGroup.get(getGroupKey(voice));
      if (voices?.includes(voice)) voices.splice(voices.indexOf(voice), 1);
    },
  };
}
