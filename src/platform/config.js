import {Platform} from 'react-native';
import Config from 'react-native-config';
import {usesMetricSystem} from 'react-native-localize';

export const config = {
  apiUrl: Config.API_URL,
  termsUrl: Config.TERMS_URL,
  privacyUrl: Config.PRIVACY_URL,
  supportEmail: Config.SUPPORT_EMAIL,
  manageSubscriptionUrl: Platform.select({
    ios: 'https://apps.apple.com/account/subscriptions',
    android: 'https://play.google.com/store/account/subscriptions',
  }),
  defaultUnitSystem: usesMetricSystem() ? 'metric' : 'imperial',
};
