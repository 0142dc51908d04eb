import Flag from 'lucide-react-native/icons/flag';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Users from 'lucide-react-native/icons/users';

export const RIDE_TYPE_ICONS = {training: Motorbike, race: Flag, group: Users};

export const RIDE_TYPE_COLORS = {training: 'accentText', race: 'ride', group: 'sleep'};

export const RISK_COLORS = {low: 'positive', moderate: 'warning', high: 'danger'};

/** Returns the color token of a result of getRideHeat. */
export const getHeatColor = heat => (heat.isDangerous ? 'danger' : 'warning');
