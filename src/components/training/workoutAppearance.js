import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PersonStanding from 'lucide-react-native/icons/person-standing';

export const WORKOUT_ICONS = {strength: Dumbbell, cardio: HeartPulse, mobility: PersonStanding};

export const WORKOUT_COLORS = {strength: 'accentText', cardio: 'hydration', mobility: 'sleep'};
