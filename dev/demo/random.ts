/** A seeded random source, so that demo data and simulations are reproducible. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a uniform value in [0, 1), from the public-domain Mulberry32 generator. */
  nextUniform(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Returns a standard normal value, by the Box-Muller transform. */
  nextNormal(): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.nextUniform()));
    return radius * Math.cos(2 * Math.PI * this.nextUniform());
  }

  /** Returns an integer from `min` to `max`, inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextUniform() * (max - min + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextUniform() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(0, items.length - 1)] as Item;
  }

  /** Returns an id in the shape of a UUID. */
  nextId(): string {
    return '00000000-0000-4000-8000-000000000000'.replace(/0/g, () =>
      this.nextInteger(0, 15).toString(16),
    );
  }
}
