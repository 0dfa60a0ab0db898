/* Every path under the storage root. docs/formats.md describes the files. */

export const PROJECTS_DIRECTORY = 'projects';
export const KITS_DIRECTORY = 'kits';
export const SAMPLES_DIRECTORY = 'samples';
export const EXPORTS_DIRECTORY = 'exports';
export const DOWNLOADS_DIRECTORY = 'downloads';
/** Recordings in progress. A file that is still here at launch becomes a sample. */
export const TAKES_DIRECTORY = 'takes';
/** Journals of the imports in progress. The unused samples that are still listed here at launch are deleted. */
export const IMPORTS_DIRECTORY = 'imports';
/** Deleted at every launch. */
export const TEMPORARY_DIRECTORY = 'temporary';
/** Stretched audio that belongs to no open project. */
export const TEMPORARY_STRETCH_DIRECTORY = `${TEMPORARY_DIRECTORY}/stretched`;

export const getProjectDirectory = (projectId: string) => `${PROJECTS_DIRECTORY}/${projectId}`;
export const getNotesDirectory = (projectId: string) => `${getProjectDirectory(projectId)}/notes`;
export const getStretchDirectory = (projectId: string) => `${getProjectDirectory(projectId)}/stretched`;
export const getStretchedAudioPath = (directory: string, key: string) =>
  `${directory}/${key.replaceAll(/[^\w.-]/g, '_')}.wav`;
export const getKitReportPath = (kitId: string) => `${KITS_DIRECTORY}/${kitId}/report.json`;
export const getSampleDirectory = (sampleId: string) => `${SAMPLES_DIRECTORY}/${sampleId}`;
export const getSampleAudioPath = (sampleId: string) => `${getSampleDirectory(sampleId)}/audio.wav`;
export const getSamplePeaksPath = (sampleId: string) => `${getSampleDirectory(sampleId)}/peaks.bin`;
export const getConvertedAudioPath = (sampleId: string, sampleRate: number) =>
  `${getSampleDirectory(sampleId)}/audio.${sampleRate}.wav`;
export const getTakePath = (takeId: string) => `${TAKES_DIRECTORY}/${takeId}.wav`;
export const getExportFilesDirectory = (jobId: string) => `${EXPORTS_DIRECTORY}/${jobId}/files`;
export const getSegmentsDirectory = (packId: string) => `${DOWNLOADS_DIRECTORY}/${packId}/segments`;

/** Tests whether `path` is converted or stretched audio. */
export const isCachedAudioPath = (path: string) =>
  /^(samples\/[^/]+\/audio\.\d+\.wav$|(projects\/[^/]+|temporary)\/stretched\/)/.test(path);
