import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  triggerImpact() {
    impactAsync(ImpactFeedbackStyle.Medium);
  },
};
