const CONFUSABLE_GROUPS = ['0ODQ', '1I', '2Z', '5S', '8B', '6G'];

/** Returns the plates that differ from `plate` by one confusable character or one adjacent swap. */
export function listSimilarPlates(plate: string): string[] {
  const similarPlates = new Set<string>();
  [...plate].forEach((character, index) => {
    const prefix = plate.slice(0, index);
    for (const substitute of CONFUSABLE_GROUPS.find(group => group.includes(character)) ?? '') {
      similarPlates.add(prefix + substitute + plate.slice(index + 1));
    }
    similarPlates.add(prefix + plate.charAt(index + 1) + character + plate.slice(index + 2));
  });
  similarPlates.delete(plate);
  return [...similarPlates];
}
