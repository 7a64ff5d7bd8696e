/** Returns an array that gains the arguments of each later platform call named `callName`. */
export function recordCallArguments(device, callName) {
  const calls = [];
  device.controls.subscribeToCalls(
    ({ name, phase, args }) => name === callName && phase === 'start' && calls.push(args),
  );
  return calls;
}
