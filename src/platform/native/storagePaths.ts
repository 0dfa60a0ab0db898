/** Exports, temporary files, partial downloads, converted and stretched audio, as named in src/storage/paths.ts. */
const REPRODUCIBLE_PATH =
  /^(exports|temporary|downloads\/[^/]+\/segments|projects\/[^/]+\/stretched)(?=\/|$)|^samples\/[^/]+\/audio\.\d+\.wav$/;

/** Returns `path` or its ancestor if that is to be excluded from device backups. */
export function findBackupExclusion(path: string): string | undefined {
  return REPRODUCIBLE_PATH.exec(path)?.[0];
}

/** expo-file-system's own encoding leaves `[`, `]` and `|`, which java.net.URI rejects. */
export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}
