/** The note number of pad 0. */
export const FIRST_PAD_NOTE = 36;
/** In a melody, the note number that plays a pad at its own pitch. */
export const MELODY_ROOT_NOTE = 60;
export const CHANNELS_PER_PORT = 16;
export const MICROSECONDS_PER_MINUTE = 60e6;
/** Loops over events and notes check the time slice at this interval. */
export const EVENTS_PER_YIELD = 500;
export const FILE_HEADER_BYTES = 14;
export const CHUNK_HEADER_BYTES = 8;
export const CHUNK_LENGTH_OFFSET = 4;
