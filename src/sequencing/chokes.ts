import type { Voice } from './voices';

/** Tests whether the onset of `laterVoice` silences `earlierVoice`. Mute groups work per kit, across tracks. */
export function isChokedBy(earlierVoice: Voice, laterVoice: Voice): boolean {
  if (earlierVoice.track.kitId !== laterVoice.track.kitId) return false;
  if (earlierVoice.pad.index === laterVoice.pad.index) return laterVoice.pad.voiceMode === 'mono';
  return laterVoice.pad.muteGroup !== 0 && laterVoice.pad.muteGroup === earlierVoice.pad.muteGroup;
}

/** Returns a function that takes voices in `compareVoices` order and sets `chokeOffset` on those that each one chokes. */
export function createChokeResolver(): (voice: Voice) => void {
  // The unchoked voices of a group all belong to one pad, so testing the first decides for all of them.
  const voicesByGroup = new Map<string, Voice[]>();
  return (voice) => {
    const { muteGroup, voiceMode, index } = voice.pad;
    if (muteGroup === 0 && voiceMode === 'poly') return;
    const groupKey = voice.track.kitId + (muteGroup === 0 ? `pad${index}` : `group${muteGroup}`);
    const groupVoices = voicesByGroup.get(groupKey) ?? [];
    if (groupVoices.length > 0 && isChokedBy(groupVoices[0], voice)) {
      for (const chokedVoice of groupVoices.splice(0)) {
        chokedVoice.chokeOffset = Math.max(0, voice.startFrame - chokedVoice.startFrame);
      }
    }
    groupVoices.push(voice);
    voicesByGroup.set(groupKey, groupVoices);
  };
}
