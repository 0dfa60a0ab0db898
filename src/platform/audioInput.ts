export interface InputSource {
  id: string;
  name: string;
}

export interface InputBuffer {
  /** One or two arrays of equal length, which the receiver may keep. */
  channels: Float32Array[];
  sampleRate: number;
}

export interface InputStreamOptions {
  /** A preference; each buffer states its actual rate. */
  sampleRate: number;
  channelCount: 1 | 2;
  /** Null, or a source that is no longer connected, selects the system's default. */
  sourceId: string | null;
  onBuffer(buffer: InputBuffer): void;
}

export interface InputStream {
  /** Empty where the system does not let apps select the input. */
  sources: InputSource[];
  activeSourceId: string | null;
  close(): Promise<void>;
}

/** Unprocessed PCM from the microphone or a line or USB input. Nothing may play while a stream is open. */
export interface AudioInput {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** `listener` runs when an open stream must be reopened: the inputs or the permission changed, or its buffers stopped. */
  addChangeListener(listener: () => void): () => void;
  openStream(options: InputStreamOptions): Promise<InputStream>;
}
