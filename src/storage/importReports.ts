import { importReportSchema, type ImportReport } from '@/src/model/kitReport';
import type { FileSystem } from '@/src/platform/fileSystem';

import { getKitReportPath } from './paths';

/** Call it before saving the kit: a directory without a manifest is deleted, so a stored kit's report is complete. */
export function writeImportReport(fileSystem: FileSystem, kitId: string, report: ImportReport): Promise<void> {
  return fileSystem.writeText(getKitReportPath(kitId), JSON.stringify(report));
}

/** Returns null for a kit that was not imported. */
export async function readImportReport(fileSystem: FileSystem, kitId: string): Promise<ImportReport | null> {
  const path = getKitReportPath(kitId);
  return (await fileSystem.hasFile(path))
    ? importReportSchema.parse(JSON.parse(await fileSystem.readText(path)))
    : null;
}
