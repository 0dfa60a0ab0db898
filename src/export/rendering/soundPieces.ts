import { RENDER_QUANTUM_FRAMES } from '@/src/audio/contextTime';
import {
  getMaxFrameCount,
  getMaxPlaybackRate,
  getNominalFrameCount,
  getSoundKey,
  type LayerSound,
} from '@/src/audio/layerSound';
import { createView } from '@/src/dsp/views';

/** About 12 s, or 4 MB. Neither the input nor the output of one piece is much longer. */
export const MAX_PIECE_FRAMES = 2 ** 19;
/** Engines round the position at which a piece starts differently, so consecutive pieces are crossfaded. */
const CROSSFADE_FRAMES = 256;
/** About 3 s. A summed layer is rendered again for each set of layers that a velocity selects. */
const MAX_SUMMED_LAYER_FRAMES = 2 ** 17;

/** One of `groupLayers` as a track plays it. */
interface PannedSound {
  /** Equal for equal audio. */
  key: string;
  /** They belong to one pad, and so have equal pan, filter and LFO. */
  layers: LayerSound[];
  /** The pan of a track has no lane and no state, so it is rendered into the sound, and equal bars stay equal. */
  trackPan: number;
  padIndex: number;
}

/** One piece of a sound. It is rendered once per job, as far as its longest voice needs it. */
export interface RenderRequest extends PannedSound {
  /** Frames from the onset of the sound. */
  startFrame: number;
  frameCount: number;
}

export interface ExportSound extends PannedSound {
  nominalFrameCount: number;
  maxFrameCount: number;
  /** Returns the pieces that cover the given frames of the sound, and lengthens them as needed. */
  requestFrames(startFrame: number, endFrame: number): RenderRequest[];
}

/** Tests whether the graph of a sound would only copy its buffer. */
export function isUnprocessed({ layers, trackPan }: PannedSound): boolean {
  const [{ detuneCents, pan, filter, lfo }] = layers;
  return layers.length === 1 && detuneCents === 0 && pan === 0 && trackPan === 0 && !filter && !lfo;
}

/** Tests whether each piece of a layer plays a copy of the part of the buffer that it needs, instead of the whole. */
export function hasLongBuffer({ buffer }: LayerSound): boolean {
  return buffer.frameCount > MAX_PIECE_FRAMES;
}

/** The layers of a note share its gain and envelope, so the short ones are rendered as their sum and mixed as one voice. */
export function groupLayers(layers: readonly LayerSound[]): LayerSound[][] {
  const longLayers = layers.filter(
    (layer) => hasLongBuffer(layer) || getNominalFrameCount(layer) > MAX_SUMMED_LAYER_FRAMES,
  );
  const shortLayers = layers.filter((layer) => !longLayers.includes(layer));
  return [shortLayers, ...longLayers.map((layer) => [layer])].filter((group) => group.length > 0);
}

/** The grid of pieces depends on the sound alone, so that every range and every stem gets the same samples. */
function getPieceFrames({ layers: [layer] }: PannedSound): number {
  const frameCount = MAX_PIECE_FRAMES / (hasLongBuffer(layer) ? Math.max(1, getMaxPlaybackRate(layer)) : 1);
  return Math.ceil(frameCount / RENDER_QUANTUM_FRAMES) * RENDER_QUANTUM_FRAMES;
}

/** Fades the rendered `channels` of `request` where they overlap the previous and the next piece. */
export function applyCrossfades(request: RenderRequest, channels: readonly Float32Array[]): void {
  for (const channel of channels) {
    const fadeIn = createView(channel, 0, request.startFrame > 0 ? CROSSFADE_FRAMES : 0);
    const fadeOut = createView(channel, getPieceFrames(request));
    fadeIn.set(fadeIn.map((value, frame) => (value * frame) / CROSSFADE_FRAMES));
    fadeOut.set(fadeOut.map((value, frame) => value * (1 - frame / CROSSFADE_FRAMES)));
  }
}

/** Collects the distinct sounds of a range and, in `requests`, the pieces of them that it uses. */
export function createSoundRegistry() {
  const soundsByKey = new Map<string, ExportSound>();
  const requests: RenderRequest[] = [];

  function createSound(pannedSound: PannedSound): ExportSound {
    const pieceFrames = getPieceFrames(pannedSound);
    const overlapFrames = isUnprocessed(pannedSound) ? 0 : CROSSFADE_FRAMES;
    const pieces = new Map<number, RenderRequest>();
    let lastPieces: RenderRequest[] = [];

    function getPiece(startFrame: number): RenderRequest {
      let piece = pieces.get(startFrame);
      if (!piece) {
        piece = { ...pannedSound, key: `${pannedSound.key}@${startFrame}`, startFrame, frameCount: 0 };
        pieces.set(startFrame, piece);
        requests.push(piece);
      }
      return piece;
    }

    return {
      ...pannedSound,
      nominalFrameCount: Math.max(...pannedSound.layers.map(getNominalFrameCount)),
      maxFrameCount: Math.max(...pannedSound.layers.map(getMaxFrameCount)),
      requestFrames(startFrame, endFrame) {
        const usedPieces = [];
        const firstIndex = Math.floor(Math.max(0, startFrame - overlapFrames) / pieceFrames);
        for (let frame = firstIndex * pieceFrames; frame < endFrame; frame += pieceFrames) {
          const piece = getPiece(frame);
          piece.frameCount = Math.max(piece.frameCount, Math.min(endFrame - frame, pieceFrames + overlapFrames));
          usedPieces.push(piece);
        }
        // Most voices use the same pieces as the previous one, and share its list.
        if (usedPieces[0] !== lastPieces[0] || usedPieces.length !== lastPieces.length) lastPieces = usedPieces;
        return lastPieces;
      },
    };
  }

  function getSound(layers: LayerSound[], trackPan: number, padIndex: number): ExportSound {
    const key = `${layers.map(getSoundKey).join()}${trackPan}`;
    const exportSound = soundsByKey.get(key) ?? createSound({ key, layers, trackPan, padIndex });
    soundsByKey.set(key, exportSound);
    return exportSound;
  }

  return { requests, getSound };
}
