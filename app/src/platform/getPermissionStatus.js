/** Maps an Expo permission response. Android reports 'denied' after one refusal, when it can still prompt. */
export function getPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
