import { LIMITS } from './limits.js';

const SEQUENTIAL_REFERENCE_PATTERN = /^P-(\d{4,8})$/i;

export function formatReference(sequenceNumber) {
  return `P-${String(sequenceNumber).padStart(4, '0')}`;
}

/** Returns 7 for "P-0007", and null for a reference in any other form. */
export function parseReferenceNumber(reference) {
  const match = SEQUENTIAL_REFERENCE_PATTERN.exec(reference);
  return match ? Number(match[1]) : null;
}

/** Two references are duplicates when their keys are equal. */
export function getReferenceKey(reference) {
  return reference.toLowerCase();
}

/** Appends "-2", "-3" and so on, truncating `reference` where the result would exceed the line limit. */
export function addReferenceSuffix(reference, suffixNumber) {
  const suffix = `-${suffixNumber}`;
  const prefix = reference.slice(0, LIMITS.lineLength - suffix.length);
  return prefix.replace(/[\uD800-\uDBFF]$/, '') + suffix;
}
