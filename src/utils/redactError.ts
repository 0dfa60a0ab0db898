const MAX_MESSAGE_LENGTH = 300;
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/[^\s"'<(]+(@|%40)[^\s"'>)]+/g, '[address]'],
  [/\?\S+=\S*/g, '?[query]'],
  [/[\w.~+=-]{32,}/g, '[data]'],
  [/(-?[\d.]+(e-?\d+)?,\s*){4,}\S*/g, '[values]'],
];

/** Returns a copy of `error` for a crash report: its type, frames and a short message without addresses, tokens or audio. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown`);
  // A word that the length limit cuts is dropped, since a part of an address or token matches no pattern.
  const excerpt =
    error.message.length > MAX_MESSAGE_LENGTH
      ? error.message.slice(0, MAX_MESSAGE_LENGTH).replace(/\S*$/, '…')
      : error.message;
  const message = REDACTIONS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), excerpt);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(message), {
    name: error.name,
    stack: [`${error.name}: ${message}`, ...frames].join('\n'),
  });
}
