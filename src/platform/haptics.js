import {trigger} from 'react-native-haptic-feedback';

// Android's silent mode would mute a workout timer, which the rider does not watch.
const CUE_OPTIONS = {ignoreAndroidSystemSettings: true};

export const haptics = {
  playSuccess: () => trigger('notificationSuccess'),
  playTick: () => trigger('impactLight', CUE_OPTIONS),
  playAlert: () => trigger('notificationWarning', CUE_OPTIONS),
};
