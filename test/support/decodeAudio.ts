import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Writes `bytes` to a temporary file with `extension` for the duration of `operation(path)`. */
export function withTemporaryFile(bytes, extension, operation) {
  const directory = mkdtempSync(join(tmpdir(), 'chopwax-test-'));
  try {
    const path = join(directory, `audio.${extension}`);
    writeFileSync(path, bytes);
    return operation(path);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Decodes a stereo file with ffmpeg, which shares no code with the app. */
export function decodeStereo(bytes) {
  const pcm = withTemporaryFile(bytes, 'bin', (path) =>
    execFileSync('ffmpeg', ['-v', 'error', '-i', path, '-f', 'f32le', '-'], { maxBuffer: 2 ** 30 }),
  );
  const values = new Float32Array(new Uint8Array(pcm).buffer);
  const [left, right] = [0, 1].map((channel) =>
    new Float32Array(values.length / 2).map((_, frame) => values[2 * frame + channel]),
  );
  return { left, right };
}

/** Returns the integrated loudness in LUFS and the true peak in dBTP that ffmpeg's EBU R 128 meter reads, to 0.1. */
export function measureWithFfmpeg(bytes, filter = 'anull') {
  const { stderr } = withTemporaryFile(bytes, 'bin', (path) =>
    spawnSync(
      'ffmpeg',
      ['-nostats', '-i', path, '-af', `${filter},ebur128=peak=true:framelog=verbose`, '-f', 'null', '-'],
      {
        encoding: 'utf8',
      },
    ),
  );
  const [, loudness, truePeakDecibels] = /[^]*I: +(\S+) LUFS[^]*Peak: +(\S+) dBFS/.exec(stderr).map(Number);
  return { loudness, truePeakDecibels };
}

/** Converts the audio file in `bytes` with ffmpeg to the container of `extension`. */
export function transcodeAudio(bytes, extension, ...outputArguments) {
  return withTemporaryFile(bytes, 'bin', (path) => {
    execFileSync('ffmpeg', ['-v', 'error', '-i', path, ...outputArguments, `${path}.${extension}`]);
    return readFileSync(`${path}.${extension}`);
  });
}
