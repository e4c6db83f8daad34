export const LABEL_HEIGHT = 44;
/** Higher up, a label would no longer be read as its pin's. The list below the map has them all. */
const MAX_LEVEL = 3;

export type LabelBox = {x: number; y: number; width: number};

/**
 * How many rows to lift each label so that none covers another, given where
 * each pin is on screen. Null for one that finds no room.
 */
export function stackLabels(labels: LabelBox[]): (number | null)[] {
  const placed: LabelBox[] = [];
  return labels.map(label => {
    for (let level = 0; level <= MAX_LEVEL; level++) {
      const box = {...label, y: label.y - level * LABEL_HEIGHT};
      const isFree = placed.every(
        other =>
          Math.abs(other.y - box.y) >= LABEL_HEIGHT - 12 ||
          Math.abs(other.x - box.x) >= (other.width + box.width) / 2,
      );
      if (isFree) {
        placed.push(box);
        return level;
      }
    }
    return null;
  });
}
