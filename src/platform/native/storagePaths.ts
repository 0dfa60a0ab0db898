/** Exports, temporary files, partial downloads and sample-rate conversions, as named in src/storage/paths.ts. */
const REPRODUCIBLE_PATH = /^(exports|temporary|downloads\/[^/]+\/segments)(?=\/|$)|^samples\/[^/]+\/audio\.\d+\.wav$/;

/** Returns `path` or its ancestor if that is to be excluded from device backups. */
export function findBackupExclusion(path: string): string | undefined {
  return REPRODUCIBLE_PATH.exec(path)?.[0];
}

/** expo-file-system's own encoding leaves `[`, `]` and `|`, which java.net.URI rejects. */
export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}
