import Equal from 'lucide-react-native/icons/equal';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import Medal from 'lucide-react-native/icons/medal';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import Sprout from 'lucide-react-native/icons/sprout';
import Trees from 'lucide-react-native/icons/trees';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../ChipGroup';
import {ChoiceField} from '../form/ChoiceField';
import {OptionCards} from '../OptionCards';

const OPTION_ICONS = {
  discipline: {hard_enduro: Mountain, enduro: Trees, cross_country: Route, motocross: Flag},
  skill: {novice: Sprout, intermediate: Gauge, expert: Medal, pro: Trophy},
  goal: {lose: TrendingDown, maintain: Equal, gain: TrendingUp},
};

/** The field for discipline, skill or goal: described cards, or chips when `isCompact`. */
export function ProfileChoiceField({control, name, isCompact}) {
  const {t} = useTranslation('profile');
  const options = Object.entries(OPTION_ICONS[name]).map(([value, icon]) => ({
    value,
    icon,
    label: t(`${name}.${value}`),
    description: t(`descriptions.${value}`),
  }));
  return (
    <ChoiceField
      as={isCompact ? ChipGroup : OptionCards}
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      options={options}
      isLabelHidden={!isCompact}
      isRequired
    />
  );
}
