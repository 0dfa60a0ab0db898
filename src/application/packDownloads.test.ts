import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFetchDownloader } from '@/dev/portable/fetchDownloader';
import { installPack } from '@/src/library/kits/installPack';
import { renameKit } from '@/src/library/kits/manageKits';
import { getSampleIds } from '@/src/model/kit';
import { listFilesRecursively } from '@/src/storage/files';
import { getSegmentsDirectory } from '@/src/storage/paths';
import { createApiClient } from '@/src/store/api/apiClient';
import { findInstallation } from '@/src/store/downloads/download';
import { openDownloadQueue } from '@/src/store/downloads/downloadQueue';
import { SEGMENT_BYTES } from '@/src/store/downloads/fetchArchive';
import { createMemoryFileSystem } from '@/test/fakes/memoryFileSystem';
import { startHttpServer } from '@/test/support/httpServer';
import { createTestLibrary, forEachWriteFault, relaunchLibrary } from '@/test/support/library';
import { buildTestPack } from '@/test/support/packs';

/** An archive of two segments. */
const largePack = buildTestPack({ frameCount: 380_000 });

/** Serves `builtPack` by range. `interceptRequest(offset, response, bytes)` returns true if it has handled a request. */
async function createFixture(context, builtPack) {
  const { archive, listing } = await builtPack;
  const fixture = {
    archive,
    pack: { ...listing, id: 'drums', version: 1, archiveUrl: '/archive' },
    requestedOffsets: [],
    delaysMs: [],
    interceptRequest: () => false,
    async openQueue(library) {
      const queue = await openDownloadQueue({
        fileSystem: library.fileSystem,
        downloader: createFetchDownloader(library.fileSystem),
        api: createApiClient(url),
        session: { withAccessToken: (sendRequest) => sendRequest('token') },
        waitForDelay: async (delayMs) => void fixture.delaysMs.push(delayMs),
        installArchive: (...parameters) => installPack(library, ...parameters),
      });
      return { ...queue, getDownload: () => queue.getState().get('drums') };
    },
  };
  const url = await startHttpServer(context, (request, response) => {
    const [firstByte, lastByte = Infinity] = request.headers.range.match(/\d+/g).map(Number);
    const bytes = fixture.archive.subarray(firstByte, lastByte + 1);
    fixture.requestedOffsets.push(firstByte);
    response.writeHead(206, { 'content-length': bytes.length });
    if (!fixture.interceptRequest(firstByte, response, bytes)) response.end(bytes);
  });
  const library = await createTestLibrary();
  return { fixture, library, queue: await fixture.openQueue(library) };
}

const listSegments = (library) => listFilesRecursively(library.fileSystem, getSegmentsDirectory('drums'));

async function assertInstalled(library, queue) {
  const kits = [...library.kits.getState().items.values()];
  assert.ok(findInstallation(queue.getDownload(), library.kits.getState().items), queue.getDownload().error);
  assert.deepEqual(kits.map((kit) => `${kit.name} ${kit.source} ${kit.packId} ${kit.pads[0].muteGroup}`).sort(), [
    'Kick kit purchased drums 2',
    'Snare kit purchased drums 2',
  ]);
  assert.deepEqual([...library.samples.getState().items.keys()].sort(), getSampleIds(kits).sort());
  assert.deepEqual(await listSegments(library), []);
}

test('a dropped connection is retried three times with backoff, and Retry continues from the stored segment', async (context) => {
  const { fixture, library, queue } = await createFixture(context, largePack);
  fixture.interceptRequest = (offset, response, bytes) => {
    if (offset > 0) response.write(bytes.subarray(0, 1000), () => response.destroy());
    return offset > 0;
  };
  await Promise.all([queue.startDownload(fixture.pack), queue.startDownload(fixture.pack)]);
  assert.deepEqual([queue.getDownload().state, queue.getDownload().bytesDone], ['failed', SEGMENT_BYTES]);
  assert.deepEqual(fixture.delaysMs, [1000, 2000, 4000]);
  assert.equal(library.kits.getState().items.size, 0);
  fixture.interceptRequest = () => false;
  await queue.startDownload(fixture.pack);
  assert.deepEqual(fixture.requestedOffsets, [0, ...Array(5).fill(SEGMENT_BYTES)]);
  await assertInstalled(library, queue);
});

test('after a restart, a running download continues by itself and a paused one on request', async (context) => {
  const { fixture, library, queue } = await createFixture(context, largePack);
  const secondRequest = new Promise((resolve) => (fixture.interceptRequest = (offset) => offset > 0 && !resolve()));
  const completion = queue.startDownload(fixture.pack);
  await secondRequest;
  const killedFileSystem = createMemoryFileSystem(new Map(library.fileSystem.files));
  await Promise.all([queue.pauseDownload('drums'), completion]);
  fixture.interceptRequest = () => false;

  for (const [fileSystem, expectedState] of [
    [killedFileSystem, 'done'],
    [library.fileSystem, 'paused'],
  ]) {
    fixture.requestedOffsets = [];
    const relaunchedLibrary = await relaunchLibrary(fileSystem);
    const relaunchedQueue = await fixture.openQueue(relaunchedLibrary);
    await relaunchedQueue.resumeInterruptedDownloads();
    assert.equal(relaunchedQueue.getDownload().state, expectedState);
    if (expectedState === 'paused') await relaunchedQueue.startDownload(fixture.pack);
    assert.deepEqual(fixture.requestedOffsets, [SEGMENT_BYTES]);
    await assertInstalled(relaunchedLibrary, relaunchedQueue);
  }
});

test('cancelling a download leaves no file', async (context) => {
  const { fixture, library, queue } = await createFixture(context, largePack);
  let cancellation;
  fixture.interceptRequest = (offset) => offset > 0 && (cancellation = queue.cancelDownload('drums'));
  await queue.startDownload(fixture.pack);
  await cancellation;
  assert.deepEqual([queue.getState().size, library.fileSystem.files.size], [0, 0]);
});

test('an archive with a wrong size or content is not installed', async (context) => {
  const { fixture, library, queue } = await createFixture(context, buildTestPack());
  const { archive, pack } = fixture;
  const otherArchive = (await buildTestPack({ id: 'keys' })).archive;
  for (const [servedArchive, sizeBytes, expectedMessage] of [
    [archive, archive.length + 1, /expected size/],
    [archive, archive.length - 1, /expected size/],
    [new Uint8Array(100), 100, /can’t be unpacked/],
    [otherArchive, otherArchive.length, /can’t be read/],
  ]) {
    fixture.archive = servedArchive;
    await queue.startDownload({ ...pack, sizeBytes });
    assert.match(queue.getDownload().error, expectedMessage);
    assert.deepEqual([library.samples.getState().items.size, await listSegments(library)], [0, []]);
  }
});

test('a full disk fails at once with the space that is needed', async (context) => {
  const { fixture, library, queue } = await createFixture(context, buildTestPack());
  library.fileSystem.freeByteCount = 1000;
  await queue.startDownload(fixture.pack);
  assert.match(queue.getDownload().error, /needs at least \d+ KB, and this device has 1 KB free/);
  assert.deepEqual(fixture.requestedOffsets, []);
});

test('a kill or a full disk at any write leaves complete kits, and a retry installs no sample twice', async (context) => {
  const { fixture } = await createFixture(context, buildTestPack());
  await forEachWriteFault(
    createMemoryFileSystem(),
    async (library) => (await fixture.openQueue(library)).startDownload(fixture.pack),
    async (library) => {
      const sampleIds = getSampleIds([...library.kits.getState().items.values()]);
      assert.ok(sampleIds.every((id) => library.samples.getState().items.has(id)));
      const queue = await fixture.openQueue(library);
      await queue.startDownload(fixture.pack);
      await assertInstalled(library, queue);
    },
  );
});

/** Installs version 1 and then serves version 2, whose catalog entry is `update`. */
async function createUpdateFixture(context) {
  const { fixture, library, queue } = await createFixture(context, buildTestPack());
  await queue.startDownload(fixture.pack);
  fixture.archive = (await buildTestPack({ seed: 2 })).archive;
  return { fixture, library, queue, update: { ...fixture.pack, version: 2, sizeBytes: fixture.archive.length } };
}

test('a new version replaces the kits and keeps the earlier sounds for projects', async (context) => {
  const { library, queue, update } = await createUpdateFixture(context);
  await queue.startDownload(update);
  assert.deepEqual([...library.kits.getState().items.keys()], queue.getDownload().installation.kitIds);
  assert.equal(library.samples.getState().items.size, 4);
});

test('a pack stays installed while it has a kit, and its update keeps a renamed kit’s name', async (context) => {
  const { library, queue, update } = await createUpdateFixture(context);
  const [firstKit, secondKit] = library.kits.getState().items.values();
  await library.kits.deleteItem(firstKit.id);
  await renameKit(library, secondKit, 'Mine');
  assert.deepEqual(findInstallation(queue.getDownload(), library.kits.getState().items).kitIds, [secondKit.id]);
  await queue.startDownload(update);
  const updatedKits = [...library.kits.getState().items.values()];
  assert.deepEqual(
    updatedKits.map(({ name }) => name),
    [firstKit.name, 'Mine'],
  );
  assert.notDeepEqual(updatedKits[1].pads, secondKit.pads);
});

test('the installed version stays playable when its update fails or is cancelled', async (context) => {
  const { fixture, library, queue, update } = await createUpdateFixture(context);
  const getInstalledVersion = (download) => findInstallation(download, library.kits.getState().items)?.pack.version;
  fixture.interceptRequest = (_offset, response) => response.destroy();
  await queue.startDownload(update);
  assert.deepEqual([queue.getDownload().state, getInstalledVersion(queue.getDownload())], ['failed', 1]);
  await queue.cancelDownload('drums');
  const download = (await fixture.openQueue(await relaunchLibrary(library.fileSystem))).getDownload();
  assert.deepEqual([download.state, getInstalledVersion(download)], ['done', 1]);
});

test('a kill or a full disk at any write of an update keeps a complete version, and a retry finishes it', async (context) => {
  const { fixture, library: initialLibrary, update } = await createUpdateFixture(context);
  await forEachWriteFault(
    initialLibrary.fileSystem,
    async (library) => (await fixture.openQueue(library)).startDownload(update),
    async (library) => {
      const kits = [...library.kits.getState().items.values()];
      const sampleIds = [...getSampleIds(kits), ...initialLibrary.samples.getState().items.keys()];
      assert.deepEqual(new Set(kits.map((kit) => kit.name)), new Set(['Kick kit', 'Snare kit']));
      assert.ok(sampleIds.every((id) => library.samples.getState().items.has(id)));
      const queue = await fixture.openQueue(library);
      await queue.startDownload(update);
      assert.deepEqual(new Set(library.kits.getState().items.keys()), new Set(queue.getDownload().installation.kitIds));
      assert.deepEqual([library.samples.getState().items.size, await listSegments(library)], [4, []]);
    },
  );
});

test('a pause during the last steps of an installation does not undo it', async (context) => {
  const { fixture, library, queue } = await createFixture(context, buildTestPack());
  const { writeText } = library.fileSystem;
  let pause;
  library.fileSystem.writeText = (path, text) => {
    if (text.includes('"done"')) pause ??= queue.pauseDownload('drums');
    return writeText(path, text);
  };
  await queue.startDownload(fixture.pack);
  assert.ok(pause);
  await pause;
  await assertInstalled(library, await fixture.openQueue(library));
});
