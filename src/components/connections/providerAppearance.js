import Heart from 'lucide-react-native/icons/heart';
import Route from 'lucide-react-native/icons/route';

export const PROVIDER_APPEARANCE = {
  strava: {icon: Route, color: 'ride'},
  health: {icon: Heart, color: 'danger'},
};
