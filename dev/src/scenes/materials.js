/** Each material's colour in shade, in full light and at its highlight. */
export const MATERIALS = {
  copper: ['#4a1f0e', '#c8733f', '#ffdcbc'],
  oldCopper: ['#21130b', '#74482c', '#b08560'],
  brass: ['#46330c', '#bd9a3e', '#fbeeb4'],
  steel: ['#33383d', '#a6adb3', '#ffffff'],
  whitePlastic: ['#858a8f', '#e6e8e8', '#ffffff'],
  agedPlastic: ['#5f5640', '#c4b995', '#e9e2c8'],
  blackPlastic: ['#060607', '#222427', '#6d7278'],
  greyCable: ['#3b3e42', '#8d9196', '#c6c9cc'],
  red: ['#4c0b09', '#c42b22', '#f59085'],
  blue: ['#0b2350', '#2260bd', '#8fb8f2'],
  brown: ['#24120a', '#70401f', '#b07d55'],
  yellow: ['#6b5605', '#e5c11e', '#fff3a3'],
};

function mixColours(from, to, ratio) {
  const getChannel = (colour, index) => parseInt(colour.slice(index, index + 2), 16);
  const channels = [1, 3, 5].map((index) => getChannel(from, index) * (1 - ratio) + getChannel(to, index) * ratio);
  return `rgb(${channels.map(Math.round)})`;
}

/** Returns the colour of a round surface at `position`, from 0 at its edge to 1 at its highlight. */
export function getSurfaceColour(material, position) {
  const [shade, light, highlight] = MATERIALS[material];
  if (position < 0.6) return mixColours(shade, light, Math.sin((position / 0.6) * (Math.PI / 2)));
  return mixColours(light, highlight, ((position - 0.6) / 0.4) ** 2);
}
