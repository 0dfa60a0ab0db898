/** The note number of pad 0. */
export const FIRST_PAD_NOTE = 36;
export const CHANNELS_PER_PORT = 16;
export const MICROSECONDS_PER_MINUTE = 60e6;
/** Loops over events and notes check the time slice at this interval. */
export const EVENTS_PER_YIELD = 500;
