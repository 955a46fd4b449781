/** Returns a fixed UUID, so that tests can name a seeded record. */
export function createSeedId(groupIndex: number, recordIndex: number): string {
  return `${String(groupIndex).padStart(8, '0')}-0000-4000-8000-${String(recordIndex).padStart(12, '0')}`;
}
