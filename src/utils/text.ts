import { format, isThisYear, isToday, isYesterday } from 'date-fns';

import { convertGainToDecibels } from './math';

/** Formats `1 bar` or `2 bars`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats `m:ss`, or `h:mm:ss` from one hour. */
export function formatClockTime(seconds: number): string {
  const total = Math.floor(seconds);
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const minutes = Math.floor(total / 60);
  const prefix = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${padNumber(minutes % 60)}`;
  return `${prefix}:${padNumber(total % 60)}`;
}

/** Formats `2.3 ms`, `0.65 s` or `12.4 s` below one minute, and clock time from there. */
export function formatSeconds(seconds: number): string {
  if (seconds > 0 && seconds < 0.01) return `${Number((seconds * 1000).toPrecision(2))} ms`;
  return seconds < 60 ? `${seconds.toFixed(seconds < 10 ? 2 : 1)} s` : formatClockTime(seconds);
}

export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(byteCount < 1e7 ? 1 : 0)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}

/** Formats a linear `gain` in decibels, with a typographic minus sign. */
export function formatGain(gain: number): string {
  if (gain === 0) return '−∞ dB';
  const decibels = Math.round(convertGainToDecibels(gain) * 10) / 10;
  return `${decibels < 0 ? '−' : decibels > 0 ? '+' : ''}${Math.abs(decibels).toFixed(1)} dB`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Formats a position from −1 (left) to 1. */
export function formatPan(pan: number): string {
  return pan === 0 ? 'Center' : `${pan < 0 ? 'L' : 'R'} ${Math.round(Math.abs(pan) * 100)}`;
}

export function formatHertz(frequencyHz: number): string {
  return Math.round(frequencyHz) < 1000 ? `${Math.round(frequencyHz)} Hz` : `${(frequencyHz / 1000).toFixed(1)} kHz`;
}

export function formatSampleRate(sampleRate: number): string {
  return `${Number((sampleRate / 1000).toFixed(2))} kHz`;
}

export function formatTimestamp(timestamp: string): string {
  const date = new Date(timestamp);
  if (isToday(date)) return format(date, "'Today,' HH:mm");
  if (isYesterday(date)) return 'Yesterday';
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

/** Parses a typed number. Accepts a decimal comma, full-width and Arabic digits and a trailing unit; returns null otherwise. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/^[−–]/, '-')
    .replace(/[,\u066b]/, '.');
  const match = /^([+-]?(?:\d+\.?\d*|\.\d+))\s*(?:bpm|bars?|s|sec|%)?$/i.exec(normalizedText);
  return match ? Number(match[1]) : null;
}

/** Returns the form in which names are compared: case and Unicode composition are ignored. */
export function foldCase(text: string): string {
  return text.normalize('NFC').toUpperCase().toLowerCase();
}

const PRINTABLE_ASCII = /^[ -~]*$/;

/** ASCII text skips Unicode normalization, which dominates the cost of a search. */
function foldAccents(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return foldCase(text.normalize('NFKC'))
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** A search passes the same query for every item. */
let lastSearch = { query: '', words: [''] };

/** Tests whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  if (query === '') return true;
  if (query !== lastSearch.query) lastSearch = { query, words: foldAccents(query).split(/\s+/) };
  const foldedText = foldAccents(text);
  return lastSearch.words.every((word) => foldedText.includes(word));
}

/** Creating it loads locale data, which start-up does not need. */
let collator: Intl.Collator | undefined;

/** Orders `kick 2` before `Kick 10`. */
export function compareNaturally(first: string, second: string): number {
  collator ??= new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
  return collator.compare(first, second);
}
