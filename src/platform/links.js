import {Linking} from 'react-native';

let hasDeliveredLaunchUrl = false;

export const links = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),

  /** Calls `listener` with each URL that opens the app. The launch URL is delivered only once. */
  subscribe(listener) {
    if (!hasDeliveredLaunchUrl) {
      hasDeliveredLaunchUrl = true;
      Linking.getInitialURL().then(url => url && listener(url));
    }
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
};
