import { loadSampleAudio } from '@/src/actions/sampleAudio';

export async function readSampleChannels(library, sampleId) {
  const { source } = await loadSampleAudio(library.samples, sampleId);
  return source.readFrames(0, source.frameCount);
}
