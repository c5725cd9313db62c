import * as v from 'valibot';

const PACKET_DURATION_MS = 20;
// A timer fires late. Without this allowance each late packet would lower the bandwidth.
const TIMER_TOLERANCE_MS = 4;

const LinkSchema = v.strictObject({
  bitsPerSecond: v.nullish(v.pipe(v.number(), v.minValue(1)), Infinity),
  latencyMs: v.nullish(v.pipe(v.number(), v.minValue(0)), 0),
});

const delay = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Returns a simulated link whose bandwidth all responses share. It starts unlimited. */
export function createSlowLink() {
  let settings = v.parse(LinkSchema, {});
  let busyUntilMs = 0;

  async function waitForTransmission(byteCount) {
    const nowMs = performance.now();
    const durationMs = (byteCount * 8 * 1000) / settings.bitsPerSecond;
    busyUntilMs = Math.max(busyUntilMs, nowMs - TIMER_TOLERANCE_MS) + durationMs;
    if (busyUntilMs > nowMs) {
      await delay(busyUntilMs - nowMs);
    }
  }

  return {
    /** Applies `{ bitsPerSecond, latencyMs }`, also to responses under way. Null lifts a limit. */
    configure(input) {
      settings = v.parse(LinkSchema, input);
    },

    waitForLatency: () => delay(settings.latencyMs),

    /** Yields `body` in packets, each when the link has had the time to carry it. */
    async *transmitBody(body) {
      let offset = 0;
      while (offset < body.length) {
        const packetBytes = Math.ceil((settings.bitsPerSecond / 8) * (PACKET_DURATION_MS / 1000));
        const packet = body.subarray(offset, offset + packetBytes);
        await waitForTransmission(packet.length);
        yield packet;
        offset += packet.length;
      }
    },
  };
}
