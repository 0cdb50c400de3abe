import { timeoutManager } from '@tanstack/react-query';

// React records a stack for each element that it makes, and Jest asks for 100 frames.
Error.stackTraceLimit = 10;

// A closed app may still be waiting to save its cache, which must not hold up the end of the run.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});
