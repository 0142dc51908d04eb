import Config from 'react-native-config';
import {usesMetricSystem} from 'react-native-localize';

export const config = {
  apiUrl: Config.API_URL,
  termsUrl: Config.TERMS_URL,
  privacyUrl: Config.PRIVACY_URL,
  supportEmail: Config.SUPPORT_EMAIL,
  defaultUnitSystem: usesMetricSystem() ? 'metric' : 'imperial',
};
