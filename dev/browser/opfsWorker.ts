import { getFileHandle } from './opfsHandles';

/* Writes through synchronous access handles, which exist only in workers. Unlike a writable stream, they write in place. */

export type WriteCommand = { path: string } & (
  | { type: 'open' | 'close' }
  | { type: 'write'; bytes: Uint8Array<ArrayBuffer>; offset: number }
  | { type: 'copy'; sourcePath: string }
);

export interface WriteReply {
  requestId: number;
  errorMessage?: string;
  /** The buffer of a write, transferred back. */
  buffer?: ArrayBuffer;
}

interface SyncAccessHandle {
  read(bytes: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(byteCount: number): void;
  getSize(): number;
  close(): void;
}

const handlesByPath = new Map<string, SyncAccessHandle>();
const copyBuffer = new Uint8Array(2 ** 20);

async function openHandle(path: string, mode: 'read-only' | 'readwrite'): Promise<SyncAccessHandle> {
  const file = (await getFileHandle(path, mode === 'readwrite')) as FileSystemFileHandle & {
    createSyncAccessHandle(options: { mode: string }): Promise<SyncAccessHandle>;
  };
  return file.createSyncAccessHandle({ mode });
}

function writeBytes(handle: SyncAccessHandle, bytes: Uint8Array, offset: number): void {
  const writtenCount = handle.write(bytes, { at: offset });
  if (writtenCount !== bytes.length) throw new Error(`ENOSPC: wrote ${writtenCount} of ${bytes.length} bytes`);
}

async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
  const source = await openHandle(sourcePath, 'read-only');
  let target: SyncAccessHandle | undefined;
  try {
    target = await openHandle(targetPath, 'readwrite');
    const byteCount = source.getSize();
    // Reserving the quota once spares a round trip to the browser process for each write.
    target.truncate(byteCount);
    for (let offset = 0; offset < byteCount; offset += copyBuffer.length)
      writeBytes(target, copyBuffer.subarray(0, source.read(copyBuffer, { at: offset })), offset);
  } finally {
    source.close();
    target?.close();
  }
}

async function runCommand(command: WriteCommand): Promise<void> {
  const { path } = command;
  if (command.type === 'copy') return copyFile(command.sourcePath, path);
  if (command.type === 'open') {
    const newHandle = await openHandle(path, 'readwrite');
    handlesByPath.set(path, newHandle);
    return newHandle.truncate(0);
  }
  const handle = handlesByPath.get(path);
  if (!handle) throw new Error(`path ${path} is not open for writing`);
  if (command.type === 'write') return writeBytes(handle, command.bytes, command.offset);
  handlesByPath.delete(path);
  handle.close();
}

self.onmessage = ({ data: { requestId, command } }: MessageEvent<{ requestId: number; command: WriteCommand }>) => {
  const buffer = command.type === 'write' ? command.bytes.buffer : undefined;
  const sendReply = (reply: WriteReply) => self.postMessage({ ...reply, buffer }, { transfer: buffer ? [buffer] : [] });
  runCommand(command).then(
    () => sendReply({ requestId }),
    (error: unknown) => sendReply({ requestId, errorMessage: String(error) }),
  );
};
