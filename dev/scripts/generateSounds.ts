import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {SCAN_RESULTS, type ScanResult} from '@curbmark/domain/passScan';
import {SOUND_NAMES} from '../../src/assets/soundNames';

// Usage: npx tsx dev/scripts/generateSounds.ts

const OUTPUT_DIRECTORY = 'android/app/src/main/res/raw';
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 30_000;
const FADE_SAMPLE_COUNT = 100;

/** A frequency of 0 is a pause. */
type Tone = [frequencyHz: number, durationMs: number];

// Small speakers reproduce little below 400 Hz.
const TONES: Record<ScanResult, Tone[]> = {
  admit: [
    [1319, 80],
    [1976, 150],
  ],
  alreadyUsed: [
    [880, 130],
    [0, 90],
    [880, 130],
    [0, 90],
    [880, 130],
  ],
  invalid: [
    [587, 220],
    [415, 430],
  ],
};

function synthesizeTone([frequencyHz, durationMs]: Tone): number[] {
  const sampleCount = (SAMPLE_RATE_HZ * durationMs) / 1000;
  return Array.from({length: sampleCount}, (_, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    const gain = Math.min(FADE_SAMPLE_COUNT, index, sampleCount - index) / FADE_SAMPLE_COUNT;
    return PEAK_AMPLITUDE * gain * (Math.sin(phase) + Math.sin(3 * phase) / 3);
  });
}

/** 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Length of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const result of SCAN_RESULTS) {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${SOUND_NAMES[result]}.wav`),
    encodeWav(TONES[result].flatMap(synthesizeTone)),
  );
}
