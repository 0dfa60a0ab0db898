import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodePath, findBackupExclusion } from '@/src/platform/native/storagePaths';
import * as paths from '@/src/storage/paths';

test('encodePath emits only RFC 2396 path characters and survives URL parsing', () => {
  for (const path of ['kit [808]/kick|2^.wav', 'a b/100% #1?.wav', '%20/キック 🥁.wav']) {
    const { pathname } = new URL(`file:///${encodePath(path)}`);
    assert.match(pathname, /^([\w\-.!~*'()/]|%[\dA-F]{2})+$/);
    assert.equal(decodeURIComponent(pathname), `/${path}`);
  }
});

test('findBackupExclusion matches reproducible files', () => {
  const convertedPath = paths.getConvertedAudioPath('id', 48000);
  assert.equal(findBackupExclusion(convertedPath), convertedPath);
  assert.equal(findBackupExclusion(paths.getSegmentsDirectory('id')), paths.getSegmentsDirectory('id'));
  assert.equal(findBackupExclusion(paths.getStretchDirectory('id')), paths.getStretchDirectory('id'));
  assert.equal(findBackupExclusion(paths.getExportFilesDirectory('id')), paths.EXPORTS_DIRECTORY);
  assert.equal(findBackupExclusion(paths.TEMPORARY_DIRECTORY), paths.TEMPORARY_DIRECTORY);
});

test('findBackupExclusion matches no user data', () => {
  const { getSampleDirectory, getSampleAudioPath, getSamplePeaksPath, getNotesDirectory, getTakePath } = paths;
  for (const getPath of [getSampleDirectory, getSampleAudioPath, getSamplePeaksPath, getNotesDirectory, getTakePath]) {
    assert.equal(findBackupExclusion(getPath('id')), undefined);
  }
  assert.equal(findBackupExclusion(paths.KITS_DIRECTORY), undefined);
});
