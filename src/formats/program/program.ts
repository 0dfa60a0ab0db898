import type { ConversionIssues } from '@/src/model/kitReport';
import type { Layer, Pad } from '@/src/model/pad';

/** A sample of a hardware pad. Unlike a `Layer`, it has its own level (0 to 1) and tune. */
export interface ProgramLayer extends Pick<Layer, 'velMin' | 'velMax'> {
  sampleName: string;
  level: number;
  tuneCents: number;
}

export interface ProgramPad extends ConversionIssues {
  /** The index of the hardware pad, or null for a note that no pad plays. */
  position: number | null;
  note: number;
  layers: ProgramLayer[];
  /** May exceed `MAX_MUTE_GROUP`. */
  muteGroup: number;
  parameters: Partial<Pad> & Pick<Pad, 'level'>;
}

/** A program of either layout, in this app's units. */
export interface Program {
  formatName: string;
  /** Empty if the layout has no name field. */
  name: string;
  pads: ProgramPad[];
  unsupported: ConversionIssues['unsupported'];
}

export interface EncodedProgram {
  bytes: Uint8Array;
  issues: (ConversionIssues & { padIndex: number })[];
}

/** Returns the hardware name of the file that holds the audio of `layer`. */
export type SampleNameLookup = (layer: Layer) => string;
