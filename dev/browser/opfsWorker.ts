import { getFileHandle } from './opfsHandles';

/* Writes through synchronous access handles, which exist only in workers. Unlike a writable stream, they write in place. */

export type WriteCommand = { path: string } & (
  { type: 'open' | 'close' } | { type: 'write'; bytes: Uint8Array; offset: number }
);

export interface WriteReply {
  requestId: number;
  errorMessage?: string;
}

interface SyncAccessHandle {
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(byteCount: number): void;
  getSize(): number;
  close(): void;
}

const handlesByPath = new Map<string, SyncAccessHandle>();

async function runCommand(command: WriteCommand): Promise<void> {
  const { path } = command;
  if (command.type === 'open') {
    const file = (await getFileHandle(path, true)) as FileSystemFileHandle & {
      createSyncAccessHandle(): Promise<SyncAccessHandle>;
    };
    const newHandle = await file.createSyncAccessHandle();
    handlesByPath.set(path, newHandle);
    return newHandle.truncate(0);
  }
  const handle = handlesByPath.get(path);
  if (!handle) throw new Error(`path ${path} is not open for writing`);
  if (command.type === 'write') {
    const writtenCount = handle.write(command.bytes, { at: command.offset });
    if (writtenCount !== command.bytes.length)
      throw new Error(`ENOSPC: wrote ${writtenCount} of ${command.bytes.length} bytes to ${path}`);
  } else {
    handlesByPath.delete(path);
    handle.close();
  }
}

self.onmessage = ({ data: { requestId, command } }: MessageEvent<{ requestId: number; command: WriteCommand }>) => {
  const sendReply = (reply: WriteReply) => self.postMessage(reply);
  runCommand(command).then(
    () => sendReply({ requestId }),
    (error: unknown) => sendReply({ requestId, errorMessage: String(error) }),
  );
};
