/* Paths relative to the pack directory. A published version never changes, so a paused download can always resume. */

export const getArchivePath = (packId: string, version: number) => `${packId}/${version}.zip`;
export const getPreviewPath = (packId: string, version: number) => `${packId}/${version}.mp3`;
