import * as v from 'valibot';

const PACKET_DURATION_MS = 20;
// A timer fires late. Without this allowance each late packet would lower the bandwidth.
const TIMER_TOLERANCE_MS = 4;

const LinkSchema = v.strictObject({
  bitsPerSecond: v.nullish(v.pipe(v.number(), v.minValue(1)), Infinity),
  latencyMs: v.nullish(v.pipe(v.number(), v.minValue(0)), 0),
});

const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Returns a simulated link whose bandwidth all responses share. It starts unlimited. */
export function createSlowLink() {
  let limits = v.parse(LinkSchema, {});
  let busyUntilMs = 0;

  async function waitForTransmission(byteCount) {
    const nowMs = performance.now();
    const durationMs = (byteCount * 8 * 1000) / limits.bitsPerSecond;
    busyUntilMs = Math.max(busyUntilMs, nowMs - TIMER_TOLERANCE_MS) + durationMs;
    if (busyUntilMs > nowMs) {
      await waitForDuration(busyUntilMs - nowMs);
    }
  }

  return {
    /** Applies `{ bitsPerSecond, latencyMs }`, also to responses under way. Null lifts a limit. */
    setLimits(input) {
      limits = v.parse(LinkSchema, input);
    },

    waitForLatency: () => waitForDuration(limits.latencyMs),

    /** Yields `body` in packets, each after its transmission time at `bitsPerSecond`. */
    async *transmitBody(body) {
      let offset = 0;
      while (offset < body.length) {
        const packetBytes = Math.ceil((limits.bitsPerSecond / 8) * (PACKET_DURATION_MS / 1000));
        const packet = body.subarray(offset, offset + packetBytes);
        await waitForTransmission(packet.length);
        yield packet;
        offset += packet.length;
      }
    },
  };
}
