import { createHash } from "node:crypto";
import { seed } from "./options";

/** A sequence of random values that depends only on the seed and on `streamName`. */
export class Random {
  drawCount = 0;

  constructor(streamName) {
    this.streamName = streamName;
  }

  drawFraction() {
    const input = `${seed}:${this.streamName}:${this.drawCount++}`;
    return createHash("sha256").update(input).digest().readUInt32BE() / 2 ** 32;
  }

  pickItem(items) {
    return items[Math.floor(this.drawFraction() * items.length)];
  }
}
