/** Mixes the integer `value` into `seed`. The result is a well-distributed 32-bit integer. */
export function mixHash(seed: number, value: number): number {
  let hash = Math.imul(seed ^ (value + 0x7f4a7c15), 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  return hash ^ (hash >>> 13);
}

export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = mixHash(hash, text.charCodeAt(index));
  return hash;
}

/** Uniform in [0, 1). */
export function toUnitInterval(hash: number): number {
  return (hash >>> 8) / 0x1000000;
}

/** Approximately normal, with mean 0 and standard deviation 1: the sum of three bytes. */
export function toNormal(hash: number): number {
  return ((hash & 255) + ((hash >>> 8) & 255) + ((hash >>> 16) & 255) - 382.5) / 128;
}
