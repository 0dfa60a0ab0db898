import { exportPreferencesSchema, type ExportJob } from '@/src/model/exportJob';
import type { Song } from '@/src/model/song';
import type { Library } from '@/src/storage/library';

import { planExport, type ExportPlan } from '../planExport';
import { createTrackingRange } from './exportRanges';

export function getFirstJobId(job: ExportJob): string {
  return job.previous?.firstJobId ?? job.id;
}

/**
 * Plans the options of `job` on `song`, the current state of its project. A finished job gets a next version; any other
 * is retried as the version that it would have been.
 */
export async function planRepeat(library: Library, song: Song, job: ExportJob): Promise<ExportPlan> {
  const plan = await planExport(library, song, {
    ...exportPreferencesSchema.parse(job),
    ...createTrackingRange(job.project, job),
    splitBySection: job.splitBySection,
  });
  const relatedJobs = [...library.exportJobs.getState().items.values()].filter(
    (other) => other.state === 'done' && getFirstJobId(other) === getFirstJobId(job),
  );
  const previousJob = job.state === 'done' ? job : relatedJobs.find(({ id }) => id === job.previous?.id);
  if (!previousJob) return plan;
  const version = Math.max(previousJob.version, ...relatedJobs.map((other) => other.version)) + 1;
  return { ...plan, repeat: { previousJob, version } };
}
