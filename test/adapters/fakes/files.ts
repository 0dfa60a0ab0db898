import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { handleRequest } from './storeServer';
import { IS_IOS } from './system';

/* expo-file-system, expo-document-picker and expo-sharing, over a temporary directory. */

const ROOT_DIRECTORY = fs.mkdtempSync(join(tmpdir(), 'chopwax-phone-'));
export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'Documents');
export const USER_DIRECTORY = join(ROOT_DIRECTORY, 'Downloads');
const DOCUMENT_URI = 'content://com.android.providers.downloads.documents/tree/downloads/document/msf%3A';

export const storage = {};

export function resetStorage() {
  for (const directory of [APP_DIRECTORY, USER_DIRECTORY]) {
    fs.rmSync(directory, { recursive: true, force: true });
    fs.mkdirSync(directory);
  }
  Object.assign(storage, {
    /** What the user picks next, relative to `USER_DIRECTORY`. With none, the user cancels. */
    pickedPaths: [],
    sharedFiles: [],
    documentPaths: [],
    freeByteCount: 1e10,
    purgeableByteCount: 0,
  });
}

afterAll(() => fs.rmSync(ROOT_DIRECTORY, { recursive: true }));

export function writeUserFiles(bytesByPath) {
  for (const [path, bytes] of Object.entries(bytesByPath)) {
    fs.mkdirSync(dirname(join(USER_DIRECTORY, path)), { recursive: true });
    fs.writeFileSync(join(USER_DIRECTORY, path), bytes);
  }
}

/** Android's Downloads provider identifies a document by a number, so its URI has no name. */
function getUri(path) {
  if (IS_IOS || !path.startsWith(USER_DIRECTORY)) return pathToFileURL(path).href;
  return DOCUMENT_URI + (storage.documentPaths.push(path) - 1);
}

function getPath(uri) {
  if (uri.startsWith(DOCUMENT_URI)) return storage.documentPaths[parseInt(uri.slice(DOCUMENT_URI.length))];
  if (!IS_IOS && /[ [\]|]/.test(uri)) throw new Error(`java.net.URISyntaxException: Illegal character in path: ${uri}`);
  return fileURLToPath(uri);
}

const readStats = (uri) => fs.statSync(getPath(uri), { throwIfNoEntry: false });

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
  }

  validatePath() {}

  delete() {
    fs.rmSync(getPath(this.uri), { recursive: true });
  }
}

class FileSystemDirectory extends FileSystemPath {
  get exists() {
    return readStats(this.uri)?.isDirectory() ?? false;
  }

  create() {
    fs.mkdirSync(getPath(this.uri), { recursive: true });
  }

  createDirectory(name) {
    const path = join(getPath(this.uri), name);
    fs.mkdirSync(path);
    return { uri: getUri(path) };
  }

  listAsRecords() {
    return listDocuments(this.uri);
  }
}

function getFreeTargetPath(source, target) {
  const isDirectory = target instanceof FileSystemDirectory;
  const path = isDirectory ? join(getPath(target.uri), basename(getPath(source.uri))) : getPath(target.uri);
  if (fs.existsSync(path)) throw new Error(`Destination already exists: ${path}`);
  return path;
}

class FileSystemFile extends FileSystemPath {
  get exists() {
    return readStats(this.uri)?.isFile() ?? false;
  }

  get size() {
    return readStats(this.uri)?.size ?? 0;
  }

  text = () => fs.promises.readFile(getPath(this.uri), 'utf8');
  bytes = async () => new Uint8Array(await fs.promises.readFile(getPath(this.uri)));
  write = (content) => fs.writeFileSync(getPath(this.uri), content);
  create = () => this.write('');
  copy = async (target) => fs.promises.copyFile(getPath(this.uri), getFreeTargetPath(this, target));
  move = async (target) => fs.promises.rename(getPath(this.uri), getFreeTargetPath(this, target));

  open(mode) {
    const descriptor = fs.openSync(getPath(this.uri), mode === 'r' ? 'r' : 'r+');
    return {
      offset: 0,
      readBytes(byteCount) {
        const bytes = new Uint8Array(byteCount);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, byteCount, this.offset));
      },
      writeBytes(bytes) {
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class FileSystemDownloadTask {
  addListener = () => ({ remove() {} });
  release() {}

  async start(url, target, { headers }) {
    const cancellation = new Promise((_, reject) => (this.cancel = () => reject(new Error('Download was cancelled'))));
    const { status, data } = await Promise.race([handleRequest({ method: 'get', url, headers }), cancellation]);
    if (status >= 300) throw new Error(`Unable to download a file: ${IS_IOS ? 'server returned ' : ''}HTTP ${status}`);
    target.write(data);
    return target.uri;
  }
}

function readDocument(path) {
  const stats = fs.statSync(path);
  return { uri: getUri(path), name: basename(path), isDirectory: stats.isDirectory(), byteCount: stats.size };
}

const listDocuments = (uri) => fs.readdirSync(getPath(uri)).map((name) => readDocument(join(getPath(uri), name)));

const takePickedPaths = () => storage.pickedPaths.splice(0).map((path) => join(USER_DIRECTORY, path));

export const fileSystemModule = {
  FileSystemDirectory,
  FileSystemDownloadTask,
  FileSystemFile,
  documentDirectory: `${pathToFileURL(APP_DIRECTORY)}/`,
  info: (uri) => ({ exists: readStats(uri) !== undefined, isDirectory: readStats(uri)?.isDirectory() ?? null }),
  get availableDiskSpace() {
    return storage.freeByteCount;
  },
  getFreeDiskStorageAsync: async () => storage.freeByteCount + (IS_IOS ? storage.purgeableByteCount : 0),
  async pickDirectoryAsync() {
    const [path] = takePickedPaths();
    if (path) return { uri: getUri(path) };
    throw Object.assign(new Error('Cancelled'), {
      code: IS_IOS ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED',
    });
  },
};

export const documentTreeModule = {
  getDocument: async (uri) => readDocument(getPath(uri)),
  listDocuments: async (uri) => listDocuments(uri),
};

export const documentPickerModule = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (copyToCacheDirectory) throw new Error('copyToCacheDirectory copies on the main thread');
    const assets = takePickedPaths().map((path) => ({ name: basename(path), uri: getUri(path) }));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};

/** The share sheet stays open until the test calls `closeSheet` on its entry. */
export const sharingModule = {
  shareAsync: (uri, options) =>
    new Promise((closeSheet) => storage.sharedFiles.push({ path: getPath(uri), ...options, closeSheet })),
};
