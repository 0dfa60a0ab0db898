import { formatSeconds } from '@/src/utils/text';

/** Formats `250 ms` below one second, and seconds from there. */
export function formatMilliseconds(milliseconds: number): string {
  return milliseconds < 1000
    ? `${Number(milliseconds.toFixed(milliseconds < 10 ? 1 : 0))} ms`
    : formatSeconds(milliseconds / 1000);
}
