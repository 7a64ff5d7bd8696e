/** Returns a seeded `getRandom(min, max)` (Park–Miller), so that a drawing is the same on every run. */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7_654_321 + 1) % modulus;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}
