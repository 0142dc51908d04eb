import {Platform} from 'react-native';
import Config from 'react-native-config';
import {usesMetricSystem} from 'react-native-localize';
import {version} from '../../app.json';

export const config = {
  apiUrl: Config.API_URL,
  appVersion: version,
  storeUrl: Platform.select({
    ios: `https://apps.apple.com/app/id${Config.APP_STORE_ID}`,
    android: 'https://play.google.com/store/apps/details?id=app.roost.rider',
  }),
  termsUrl: Config.TERMS_URL,
  privacyUrl: Config.PRIVACY_URL,
  supportEmail: Config.SUPPORT_EMAIL,
  manageSubscriptionUrl: Platform.select({
    ios: 'https://apps.apple.com/account/subscriptions',
    android: 'https://play.google.com/store/account/subscriptions',
  }),
  defaultUnitSystem: usesMetricSystem() ? 'metric' : 'imperial',
};
