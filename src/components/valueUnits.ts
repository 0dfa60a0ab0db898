import { clamp, convertDecibelsToGain, convertGainToDecibels } from '@/src/utils/math';
import { parseDecimal } from '@/src/utils/text';

/** A way to type a value that is more than one number. */
export interface ValueNotation {
  hint: string;
  formatValue(value: number): string;
  /** The error is a message for the user. */
  parseText(text: string): { value: number } | { error: string };
}

/** The unit in which a value is shown and typed. */
export interface ValueUnit {
  symbol: string;
  /** Converts a stored value to this unit; the default is the identity. Needs `getValue` as its inverse. */
  getAmount?(value: number): number;
  getValue?(amount: number): number;
  /** Other lowercase symbols that may be typed, each with its size in this unit. */
  factors?: Record<string, number>;
  /** Replaces the number in a prompt. */
  notation?: ValueNotation;
}

/** For a value stored as a fraction. */
export const PERCENT_UNIT: ValueUnit = {
  symbol: '%',
  getAmount: (fraction) => fraction * 100,
  getValue: (percent) => percent / 100,
};
/** For a value stored from −1 (left) to 1. */
export const PAN_UNIT: ValueUnit = { ...PERCENT_UNIT, factors: { l: -1, r: 1 } };
/** For a value stored as a linear gain. */
export const GAIN_UNIT: ValueUnit = { symbol: 'dB', getAmount: convertGainToDecibels, getValue: convertDecibelsToGain };
export const HERTZ_UNIT: ValueUnit = { symbol: 'Hz', factors: { k: 1000, khz: 1000 } };
export const MILLISECONDS_UNIT: ValueUnit = { symbol: 'ms', factors: { s: 1000, sec: 1000 } };
export const SECONDS_UNIT: ValueUnit = { symbol: 's', factors: { sec: 1, ms: 0.001 } };

export interface ValueRange {
  min: number;
  max: number;
  /** A whole step makes every typed value whole. Otherwise a typed value may lie between steps. */
  step: number;
  unit: ValueUnit;
}

const getAmount = (unit: ValueUnit, value: number) => Number((unit.getAmount?.(value) ?? value).toFixed(2));

/** Formats `value` as a number in `unit`, without the symbol. */
export function formatAmount(unit: ValueUnit, value: number): string {
  return String(getAmount(unit, value)).replace('-', '−').replace('Infinity', '∞');
}

export function formatValueRange({ min, max, unit }: ValueRange): string {
  return `${formatAmount(unit, min)} to ${formatAmount(unit, max)} ${unit.symbol}`.trim();
}

/** Returns each number that `text` can mean: `1,500` has a decimal comma or a thousands separator. */
function parseAmounts(text: string, unit: ValueUnit): number[] {
  const compactText = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  if (/^[-−–](∞|inf)/.test(compactText)) return [-Infinity];
  const [, prefix, digits, suffix] = /^([a-z]*)(.*?)([a-z%]*)$/.exec(compactText)!;
  const factors = new Map(Object.entries({ '': 1, [unit.symbol.toLowerCase()]: 1, ...unit.factors }));
  const factor = factors.get(prefix + suffix);
  const number = parseDecimal(digits);
  if (factor === undefined || number === null) return [];
  const canBeGrouped = /^\D?[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  return (canBeGrouped ? [number, Math.round(number * 1000)] : [number]).map((amount) => amount * factor);
}

/** Parses typed `text` into a stored value within `range`. The error is a message for the user. */
export function parseTypedValue(text: string, range: ValueRange): { value: number } | { error: string } {
  const { min, max, step, unit } = range;
  const amounts = parseAmounts(text, unit).filter(
    (amount) => amount >= getAmount(unit, min) && amount <= getAmount(unit, max),
  );
  if (amounts.length === 0) return { error: `Enter a number from ${formatValueRange(range)}.` };
  if (amounts.length > 1) return { error: `That could be ${amounts.join(' or ')}. Enter one of the two.` };
  const value = unit.getValue?.(amounts[0]) ?? amounts[0];
  return { value: clamp(Number.isInteger(step) ? Math.round(value) : value, min, max) + 0 };
}
