/** Records the left channel of everything that a live AudioContext plays. Call it before `page.goto`. */
export function installOutputRecorder(page) {
  return page.addInitScript(() => {
    const processorSource = `registerProcessor('recorder', class extends AudioWorkletProcessor {
      process([[left]]) { this.port.postMessage(left ?? new Float32Array(128)); return true; }
    })`;
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (destination, ...remainder) {
      if (destination instanceof AudioDestinationNode && this.context instanceof AudioContext) {
        window.recorderReady = this.context.audioWorklet
          .addModule(URL.createObjectURL(new Blob([processorSource], { type: 'text/javascript' })))
          .then(() => {
            const recorder = new AudioWorkletNode(this.context, 'recorder');
            recorder.port.onmessage = ({ data }) => window.recordedQuanta?.push(data);
            connect.call(connect.call(this, recorder), destination);
            window.recordedSampleRate = this.context.sampleRate;
          });
      }
      return connect.call(this, destination, ...remainder);
    };
  });
}

/** Returns the live output from the start of `operation` until `seconds` of audio after its end. */
export async function captureOutput(page, seconds, operation) {
  await page.evaluate(() => window.recorderReady.then(() => void (window.recordedQuanta = [])));
  await operation();
  const { base64, sampleRate } = await page.evaluate(async (duration) => {
    const quantumCount = window.recordedQuanta.length + (duration * window.recordedSampleRate) / 128;
    while (window.recordedQuanta.length < quantumCount) await new Promise((resolve) => setTimeout(resolve, 20));
    const reader = new FileReader();
    reader.readAsDataURL(new Blob(window.recordedQuanta));
    window.recordedQuanta = null;
    await new Promise((resolve) => (reader.onload = resolve));
    return { base64: reader.result.split(',')[1], sampleRate: window.recordedSampleRate };
  }, seconds);
  return { values: new Float32Array(new Uint8Array(Buffer.from(base64, 'base64')).buffer), sampleRate };
}
