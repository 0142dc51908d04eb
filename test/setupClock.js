// Every test starts at the `fakeTimers.now` of jest.config.js, so none depends on when it runs. The
// time then advances, and timers stay real unless the test fakes them.
const TIMER_APIS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

function resetClock() {
  jest.useFakeTimers({advanceTimers: true, doNotFake: TIMER_APIS});
}

// Test files also read the date while they load.
resetClock();
beforeEach(resetClock);
