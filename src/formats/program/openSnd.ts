import { i8, u16, u32, u8 } from 'typed-binary';

import type { PcmSource } from '@/src/dsp/pcm';
import { MIN_SAMPLE_RATE } from '@/src/model/limits';

import { createAudioFileError } from '../audio/openAudio';
import { decodeLatin1, type ByteSource } from '../bytes';
import { decodeRecord, defineNameField, defineRecord } from './records';
import { HARDWARE_SAMPLE_RATE } from './units';

const MPC2000_SIGNATURE = '\x01\x04';
const MPC3000_SIGNATURE = '\x01\x02';
const BYTES_PER_VALUE = 2;

const commonHeader = defineRecord(38, {
  name: defineNameField(2, ' '),
  level: [19, u8, 100],
  tuneTenths: [20, i8, 0],
  stereoFlag: [21, u8, 0],
  startFrame: [22, u32, 0],
  endFrame: [26, u32, 0],
  frameCount: [30, u32, 0],
});

const mpc2000Header = defineRecord(42, {
  loopFrameCount: [34, u32, 0],
  loopFlag: [38, u8, 0],
  sampleRate: [40, u16, HARDWARE_SAMPLE_RATE],
});

/** The playback settings that an SND file holds beside its audio. */
export interface SoundSettings {
  /** Linear gain, 0 to 2. */
  level: number;
  tuneCents: number;
  startFrame: number;
  /** The loop ends with the audio. Null if the loop is off. */
  loopStartFrame: number | null;
}

export const DEFAULT_SOUND_SETTINGS: SoundSettings = { level: 1, tuneCents: 0, startFrame: 0, loopStartFrame: null };

interface SndFile {
  name: string;
  /** Ends at the file's playback end frame. */
  audio: PcmSource;
  settings: SoundSettings;
}

async function readChannel(source: ByteSource, offset: number, frameCount: number): Promise<Float32Array> {
  const values = new Int16Array(new Uint8Array(await source.readBytes(offset, frameCount * BYTES_PER_VALUE)).buffer);
  const channel = new Float32Array(frameCount);
  for (let frame = 0; frame < frameCount; frame++) channel[frame] = values[frame] / 0x8000;
  return channel;
}

/** Opens an MPC2000 or MPC3000 sound, reading only its header. Returns null for a file of another format. */
export async function openSnd(source: ByteSource, fileName: string): Promise<SndFile | null> {
  const bytes = await source.readBytes(0, mpc2000Header.byteCount);
  const signature = decodeLatin1(bytes, 0, 2);
  const isMpc2000 = signature === MPC2000_SIGNATURE;
  if (!isMpc2000 && signature !== MPC3000_SIGNATURE) return null;
  const header = decodeRecord(commonHeader, bytes);
  const extension = isMpc2000 ? decodeRecord(mpc2000Header, bytes) : mpc2000Header.defaults;
  if (!header || !extension || header.stereoFlag > 1 || extension.sampleRate < MIN_SAMPLE_RATE)
    throw createAudioFileError('corrupt-audio', fileName);

  // Stereo is planar: the second channel follows all frames of the first.
  const dataOffset = (isMpc2000 ? mpc2000Header : commonHeader).byteCount;
  const channelOffsets = [dataOffset, dataOffset + header.frameCount * BYTES_PER_VALUE].slice(0, header.stereoFlag + 1);
  const storedFrameCount = Math.floor((source.byteCount - channelOffsets[header.stereoFlag]) / BYTES_PER_VALUE);
  const frameCount = Math.min(
    header.frameCount,
    storedFrameCount,
    header.endFrame > header.startFrame ? header.endFrame : Infinity,
  );
  if (frameCount <= 0)
    throw createAudioFileError(header.frameCount === 0 ? 'no-audio-frames' : 'corrupt-audio', fileName);

  const { sampleRate, loopFlag, loopFrameCount } = extension;
  // The hardware plays everything at 44.1 kHz, so the stored tune includes the correction for another rate.
  const correctionTenths = Math.round(120 * Math.log2(sampleRate / HARDWARE_SAMPLE_RATE));
  return {
    name: header.name,
    audio: {
      sampleRate,
      frameCount,
      channelCount: channelOffsets.length,
      bitDepth: 16,
      readFrames: (startFrame, count) =>
        Promise.all(channelOffsets.map((offset) => readChannel(source, offset + startFrame * BYTES_PER_VALUE, count))),
    },
    settings: {
      level: header.level / 100,
      tuneCents: (header.tuneTenths - correctionTenths) * 10,
      startFrame: header.startFrame < frameCount ? header.startFrame : 0,
      loopStartFrame: loopFlag === 1 ? Math.max(0, frameCount - loopFrameCount) : null,
    },
  };
}
