/** The code in the subject of a sign-in message, or null for any other subject. */
export function parseSignInCode(subject) {
  return /^(\d{6}) .*sign-in code/.exec(subject)?.[1] ?? null;
}

/** The latest code that was sent to `email`, or null. `messages` is ordered oldest first. */
export function findSignInCode(messages, email) {
  const receivedMessages = messages.filter(({ to }) => to === email.trim().toLowerCase());
  return receivedMessages.map(({ subject }) => parseSignInCode(subject)).findLast(Boolean) ?? null;
}
