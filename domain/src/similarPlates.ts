const CONFUSABLE_GROUPS = ['0ODQ', '1I', '2Z', '5S', '8B', '6G'];

/** Returns the plates that differ from `plate` by one confusable character. */
export function listSubstitutions(plate: string): string[] {
  return [...plate].flatMap((character, index) =>
    [...(CONFUSABLE_GROUPS.find(group => group.includes(character)) ?? '')]
      .filter(substitute => substitute !== character)
      .map(substitute => plate.slice(0, index) + substitute + plate.slice(index + 1)),
  );
}

function listAdjacentSwaps(plate: string): string[] {
  return [...plate]
    .map(
      (character, index) =>
        plate.slice(0, index) + plate.charAt(index + 1) + character + plate.slice(index + 2),
    )
    .filter(swappedPlate => swappedPlate !== plate);
}

/** Returns the plates that differ from `plate` by one confusable character or one adjacent swap. */
export function listSimilarPlates(plate: string): string[] {
  return [...listSubstitutions(plate), ...listAdjacentSwaps(plate)];
}
