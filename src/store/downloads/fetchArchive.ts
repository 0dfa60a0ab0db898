import type { FileSystem } from '@/src/platform/fileSystem';
import { HttpStatusError, type Downloader } from '@/src/platform/online';
import { checkImportSize } from '@/src/storage/extractArchive';
import { createFileAtomically, readFileBytes } from '@/src/storage/files';
import { getSegmentsDirectory } from '@/src/storage/paths';
import { UserError } from '@/src/utils/errors';
import { raceWithAbort, throwIfAborted, withResource, yieldIfDue } from '@/src/utils/tasks';

import type { Session } from '../account/session';
import { createBearerHeaders, REQUEST_TIMEOUT_MS, type ApiClient } from '../api/apiClient';
import { createRequestError, hasErrorCode } from '../api/requestErrors';
import type { PackSummary } from './download';

/*
 * An archive is fetched in Range requests, and each complete segment is a file. That lets a download resume after a
 * dropped connection or a killed process, with a new token; the system's own resume data covers only a clean pause.
 */

export const SEGMENT_BYTES = 2 ** 21;
const RETRY_DELAYS_MS = [1000, 2000, 4000];
const RETRYABLE_CODES = ['unreachable', 'timeout', 'invalid-response', 'wrong-size'];

export interface TransferDependencies {
  fileSystem: FileSystem;
  downloader: Downloader;
  api: Pick<ApiClient, 'resolveUrl'>;
  session: Pick<Session, 'withAccessToken'>;
  waitForDelay(delayMs: number): Promise<void>;
}

interface Transfer extends TransferDependencies {
  pack: PackSummary;
  signal: AbortSignal;
  onProgress(bytesDone: number): void;
}

const createSizeError = () => new UserError('wrong-size', 'The download didn’t arrive at its expected size.');

function convertStatus(status: number): UserError {
  if (status === 403) return new UserError('not-owned', 'This account doesn’t own this pack.');
  if (status === 416) return createSizeError();
  return createRequestError(status === 401 ? 'unauthorized' : 'invalid-response');
}

/** Fails with `timeout` if no data arrives for `REQUEST_TIMEOUT_MS`. */
async function requestSegment(transfer: Transfer, offset: number, path: string, accessToken: string): Promise<void> {
  const { pack, signal } = transfer;
  throwIfAborted(signal);
  const url = transfer.api.resolveUrl(pack.archiveUrl);
  // The last range is open, so that an archive longer than `sizeBytes` is detected.
  const lastByte = offset + SEGMENT_BYTES < pack.sizeBytes ? offset + SEGMENT_BYTES - 1 : '';
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    await transfer.downloader.downloadFile(url, path, {
      headers: { ...createBearerHeaders(accessToken), Range: `bytes=${offset}-${lastByte}` },
      signal: abortController.signal,
      onProgress(byteCount) {
        clearTimeout(timer);
        timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
        transfer.onProgress(Math.min(offset + byteCount, pack.sizeBytes));
      },
    });
  } catch (error) {
    throwIfAborted(signal);
    if (error instanceof HttpStatusError) throw convertStatus(error.status);
    throw createRequestError(abortController.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}

async function fetchSegment(transfer: Transfer, offset: number, path: string): Promise<void> {
  const { fileSystem, pack, session, signal } = transfer;
  const remainingBytes = pack.sizeBytes - offset;
  for (let retryCount = 0; ; retryCount++) {
    // The joined archive needs room too. This check also names the cause of a request that failed on a full disk.
    checkImportSize(pack.name, 1, remainingBytes + pack.sizeBytes, await fileSystem.getFreeByteCount());
    try {
      return await createFileAtomically(fileSystem, path, async (temporaryPath) => {
        await session.withAccessToken((accessToken) => requestSegment(transfer, offset, temporaryPath, accessToken));
        const byteCount = await withResource(fileSystem.openReader(temporaryPath), async (reader) => reader.byteCount);
        if (byteCount !== Math.min(SEGMENT_BYTES, remainingBytes)) throw createSizeError();
      });
    } catch (error) {
      transfer.onProgress(offset);
      if (retryCount === RETRY_DELAYS_MS.length || !hasErrorCode(error, ...RETRYABLE_CODES)) throw error;
      await raceWithAbort(transfer.waitForDelay(RETRY_DELAYS_MS[retryCount]), signal);
    }
  }
}

/** Fetches the segments that are not stored yet and joins all of them at `archivePath`. */
export async function fetchArchive(transfer: Transfer, archivePath: string): Promise<void> {
  const { fileSystem, pack, signal } = transfer;
  const offsets = Array.from(
    { length: Math.ceil(pack.sizeBytes / SEGMENT_BYTES) },
    (_, index) => index * SEGMENT_BYTES,
  );
  const getSegmentPath = (offset: number) => `${getSegmentsDirectory(pack.id)}/${pack.version}-${offset}`;
  for (const offset of offsets) {
    if (!(await fileSystem.hasFile(getSegmentPath(offset))))
      await fetchSegment(transfer, offset, getSegmentPath(offset));
    transfer.onProgress(Math.min(offset + SEGMENT_BYTES, pack.sizeBytes));
  }
  await withResource(fileSystem.openWriter(archivePath), async (writer) => {
    for (const offset of offsets) {
      await writer.writeBytes(await readFileBytes(fileSystem, getSegmentPath(offset)), offset);
      await yieldIfDue(signal);
    }
  });
}
