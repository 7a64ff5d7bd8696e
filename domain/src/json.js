export function getJsonByteCount(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
