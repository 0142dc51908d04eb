import Heart from 'lucide-react-native/icons/heart';
import Route from 'lucide-react-native/icons/route';
import Watch from 'lucide-react-native/icons/watch';

export const PROVIDER_APPEARANCE = {
  file: {icon: Watch, color: 'accentText'},
  strava: {icon: Route, color: 'ride'},
  health: {icon: Heart, color: 'danger'},
};

export function getProviderAppearance({provider}) {
  return PROVIDER_APPEARANCE[provider] ?? PROVIDER_APPEARANCE.file;
}
