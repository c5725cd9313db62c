import { createSlowLink } from '../../server/slowLink.js';

const ONE_MEGABIT_BODY = Buffer.alloc(125_000);

let link;

beforeEach(() => {
  jest.useFakeTimers();
  link = createSlowLink();
});

afterEach(() => jest.useRealTimers());

async function receiveBody() {
  const packets = [];
  for await (const packet of link.transmitBody(ONE_MEGABIT_BODY)) {
    packets.push(packet);
  }
  return Buffer.concat(packets);
}

/** Returns the time on the fake clock when `promise` resolves. */
async function measureFakeTimeMs(promise) {
  const pendingTimeMs = promise.then(() => performance.now());
  await jest.runAllTimersAsync();
  return pendingTimeMs;
}

it('has no limit by default', async () => {
  expect(await measureFakeTimeMs(receiveBody())).toBe(0);
});

it('limits a body to bitsPerSecond', async () => {
  link.setLimits({ bitsPerSecond: 1_000_000 });

  expect(await measureFakeTimeMs(receiveBody())).toBe(1000);
});

it('shares bitsPerSecond between concurrent bodies', async () => {
  link.setLimits({ bitsPerSecond: 1_000_000 });

  const bodies = Promise.all([receiveBody(), receiveBody(), receiveBody()]);

  expect(await measureFakeTimeMs(bodies)).toBe(3000);
});

it('lifts the limit for a body under way', async () => {
  link.setLimits({ bitsPerSecond: 1_000_000 });
  const body = receiveBody();
  await jest.advanceTimersByTimeAsync(90);

  link.setLimits({ bitsPerSecond: null });

  expect(await measureFakeTimeMs(body)).toBe(100);
});

it('overlaps the latency of concurrent requests', async () => {
  link.setLimits({ latencyMs: 150 });

  const latencies = Promise.all([link.waitForLatency(), link.waitForLatency()]);

  expect(await measureFakeTimeMs(latencies)).toBe(150);
});
