/** A list of texts in one buffer, at a fraction of what as many strings would take. */
export class PackedTexts {
  private bytes = Buffer.alloc(0);
  private readonly ends: number[] = [];

  /** Gives the text's index. */
  add(text: string): number {
    const start = this.ends.at(-1) ?? 0;
    const end = start + Buffer.byteLength(text);
    if (end > this.bytes.length) {
      this.bytes = Buffer.concat([this.bytes], 2 * end);
    }
    this.bytes.write(text, start);
    return this.ends.push(end) - 1;
  }

  get(index: number): string {
    return this.bytes.toString('utf8', this.ends[index - 1], this.ends[index]);
  }
}
