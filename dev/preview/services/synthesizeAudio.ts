// At this rate, 30 minutes fit the server's upload limit.
const SAMPLE_RATE = 8000;
const HEADER_SIZE = 44;
const TONE_HERTZ = 196;

/** Returns an amplitude from 0 to 1 that rises and falls like syllables. */
export function getAmplitude(seconds: number): number {
  const syllable = Math.abs(Math.sin(seconds * 7.3) * Math.sin(seconds * 2.9 + 1));
  return 0.004 + 0.7 * syllable ** 4;
}

/** Returns a playable WAV file (16-bit mono PCM) of a hum that follows `getAmplitude`. */
export function synthesizeAudio(durationMs: number): Blob {
  const samples = Int16Array.from({ length: (durationMs / 1000) * SAMPLE_RATE }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    return 8000 * getAmplitude(seconds) * Math.sin(2 * Math.PI * TONE_HERTZ * seconds);
  });
  return new Blob(
    [
      'RIFF',
      Uint32Array.of(HEADER_SIZE - 8 + samples.byteLength),
      'WAVEfmt ',
      Uint32Array.of(16),
      // PCM, one channel.
      Uint16Array.of(1, 1),
      Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * 2),
      // Bytes and bits per sample.
      Uint16Array.of(2, 16),
      'data',
      Uint32Array.of(samples.byteLength),
      samples,
    ],
    { type: 'audio/wav' },
  );
}
