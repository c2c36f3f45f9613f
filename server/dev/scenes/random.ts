import { createHash } from 'node:crypto';
import { randomLcg } from 'd3-random';

/** A random sequence that `seed` determines, so that a scene is the same on every run. */
export class SeededRandom {
  private readonly getFraction: () => number;

  constructor(seed: string | Buffer) {
    this.getFraction = randomLcg(createHash('sha256').update(seed).digest().readUInt32BE());
  }

  getNumber(min: number, max: number): number {
    return min + this.getFraction() * (max - min);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getNumber(0, items.length))]!;
  }
}
