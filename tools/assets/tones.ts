import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { TONE_MS, type Tone } from '../../src/core/speech/prompt';

const SAMPLES_PER_MS = 24;
/** Any shorter and a note starts or ends with a click. */
const RAMP_MS = 6;

interface Tune {
  /** Notes of equal length; a pair glides from one pitch to the other, and null is a rest. */
  notesHz: (number | [number, number] | null)[];
  /** The strength of each harmonic. Odd ones make a tone harsh. */
  harmonics: number[];
  /** How far a note has died away by its end: 0 holds it, 4 rings like a bell. */
  decay: number;
  peak: number;
}

const BELL = { harmonics: [1, 0.35, 0.1], decay: 2.5 };
const HORN = { harmonics: [1, 0, 0.4, 0, 0.2], decay: 0 };

/**
 * Each tone differs from the rest in rhythm or contour, which survive road
 * noise better than pitch. All lie above 600 Hz, where a phone's speaker is loud.
 */
const TUNES: Record<Tone, Tune> = {
  camera: { ...BELL, notesHz: [988, 1319, 1661], peak: 0.9 },
  camera_near: {
    ...BELL,
    decay: 0.5,
    notesHz: [1976, null, 1976, null, 1976, null, 1976],
    peak: 0.9,
  },
  monitoring: { ...BELL, decay: 4, notesHz: [880], peak: 0.5 },
  speeding: { ...HORN, notesHz: [[700, 1250], null, [700, 1250]], peak: 0.8 },
  sign: { ...BELL, notesHz: [1175, 932], peak: 0.7 },
  danger: { ...HORN, notesHz: [1109, 784, 1109, 784], peak: 0.9 },
  turn: { ...BELL, notesHz: [659, 988], peak: 0.65 },
};

function synthesise(tune: Tune, lengthMs: number): Int16Array {
  const count = lengthMs * SAMPLES_PER_MS;
  const noteMs = lengthMs / tune.notesHz.length;
  let phase = 0;
  const wave = Array.from({ length: count }, (_, sample) => {
    const position = (sample / count) * tune.notesHz.length;
    const note = tune.notesHz[Math.floor(position)];
    if (!note) return 0;
    const progress = position % 1;
    const [fromHz, toHz] = Array.isArray(note) ? note : [note, note];
    const hz = fromHz + (toHz - fromHz) * progress;
    phase += (2 * Math.PI * hz) / (SAMPLES_PER_MS * 1000);
    const edgeMs = Math.min(progress, 1 - progress) * noteMs;
    return (
      Math.min(1, edgeMs / RAMP_MS) *
      Math.exp(-tune.decay * progress) *
      tune.harmonics.reduce(
        (sum, strength, index) =>
          sum + strength * Math.sin(phase * (index + 1)),
        0,
      )
    );
  });
  const gain = (tune.peak * 0x7fff) / Math.max(...wave.map(Math.abs));
  return Int16Array.from(wave, value => Math.round(value * gain));
}

export function writeTones(): void {
  for (const tone of Object.keys(TUNES) as Tone[]) {
    const file = new WaveFile();
    file.fromScratch(
      1,
      SAMPLES_PER_MS * 1000,
      '16',
      synthesise(TUNES[tone], TONE_MS[tone]),
    );
    writeFileSync(`src/shared/assets/tones/${tone}.wav`, file.toBuffer());
  }
}
