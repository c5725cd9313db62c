/** Resolves to whether the device is online. An unknown state counts as online. Never rejects. */
export function readIsOnline(network) {
  return network.getIsOnline().catch(() => true);
}
