// The app's throttles (refetching, storing the cache) outlast a test by up to a second. Jest gives a
// worker half of that to exit, so what is still waiting when a file ends is dropped.
const start = globalThis.setTimeout;
const timers = [];

globalThis.setTimeout = (...args) => {
  const timer = start(...args);
  timers.push(timer);
  return timer;
};

afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
