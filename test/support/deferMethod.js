/**
 * Makes `adapter[methodName]` wait until the returned function is called.
 * With `argumentPattern`, only calls whose argument matches it wait.
 */
export function deferMethod(adapter, methodName, argumentPattern) {
  const originalMethod = adapter[methodName];
  let releaseCalls;
  const releasePromise = new Promise((resolve) => {
    releaseCalls = resolve;
  });
  adapter[methodName] = async (argument) => {
    if (!argumentPattern || argumentPattern.test(argument)) await releasePromise;
    return originalMethod(argument);
  };
  return releaseCalls;
}
