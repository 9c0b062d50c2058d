const cleanupCallbacks = [];

/** Runs `callback` after the current test, in reverse order of registration. */
export function addCleanup(callback) {
  cleanupCallbacks.unshift(callback);
}

afterEach(async () => {
  for (const callback of cleanupCallbacks.splice(0)) await callback();
});
