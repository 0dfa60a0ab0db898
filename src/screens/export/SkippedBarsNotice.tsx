import { Notice } from '@/src/components/Notice';
import { countSkippedBars } from '@/src/export/delivery/exportRanges';
import type { ExportOptions } from '@/src/model/exportJob';
import type { Project } from '@/src/model/project';
import { formatCount } from '@/src/utils/text';

export function SkippedBarsNotice({ project, options }: { project: Project; options: ExportOptions }) {
  const barCount = countSkippedBars(project, options);
  if (barCount === 0) return null;
  return (
    <Notice tone="warning" message={`${formatCount(barCount, 'bar is', 'bars are')} in no section and left out.`} />
  );
}
