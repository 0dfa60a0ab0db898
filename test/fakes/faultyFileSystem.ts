/**
 * Wraps `fileSystem` so that `injectFault(kind, stepIndex)` fails its mutation number `stepIndex` and all later ones.
 * The failing write stores half of its bytes. With `kill` every mutation fails; with `diskFull` moves and deletes work.
 */
export function createFaultyFileSystem(fileSystem) {
  let fault = null;
  let stepCount = 0;

  async function runStep(needsSpace, operation, partialOperation = async () => undefined) {
    const stepIndex = stepCount++;
    if (!fault || stepIndex < fault.stepIndex || (fault.kind === 'diskFull' && !needsSpace)) return operation();
    if (stepIndex === fault.stepIndex) await partialOperation();
    throw new Error(fault.kind === 'kill' ? 'The process was killed' : 'ENOSPC: no space left on device');
  }

  return {
    ...fileSystem,
    getStepCount: () => stepCount,
    injectFault(kind, stepIndex) {
      fault = { kind, stepIndex };
      stepCount = 0;
    },
    clearFault() {
      fault = null;
      stepCount = 0;
    },
    writeText: (path, text) =>
      runStep(
        true,
        () => fileSystem.writeText(path, text),
        () => fileSystem.writeText(path, text.slice(0, text.length / 2)),
      ),
    moveFile: (sourcePath, targetPath) => runStep(false, () => fileSystem.moveFile(sourcePath, targetPath)),
    cloneFile: (sourcePath, targetPath) => runStep(true, () => fileSystem.cloneFile(sourcePath, targetPath)),
    deletePath: (path) => runStep(false, () => fileSystem.deletePath(path)),
    async openWriter(path) {
      const writer = await runStep(true, () => fileSystem.openWriter(path));
      return {
        close: writer.close,
        writeBytes: (bytes, offset) =>
          runStep(
            true,
            () => writer.writeBytes(bytes, offset),
            () => writer.writeBytes(bytes.subarray(0, bytes.length >> 1), offset),
          ),
      };
    },
  };
}
