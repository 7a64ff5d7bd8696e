export const clock = {
  now: () => Date.now(),

  // getTimezoneOffset counts minutes west of UTC. Subtraction avoids the -0 that negation gives in UTC.
  getUtcOffsetMin: () => 0 - new Date().getTimezoneOffset(),

  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
