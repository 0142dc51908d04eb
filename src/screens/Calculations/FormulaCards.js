import Backpack from 'lucide-react-native/icons/backpack';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Compass from 'lucide-react-native/icons/compass';
import Droplets from 'lucide-react-native/icons/droplets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gauge from 'lucide-react-native/icons/gauge';
import Scale from 'lucide-react-native/icons/scale';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Utensils from 'lucide-react-native/icons/utensils';
import Watch from 'lucide-react-native/icons/watch';
import Zap from 'lucide-react-native/icons/zap';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getFormulaValues} from './formulaValues';

const TOPICS = [
  {name: 'score', icon: Gauge, color: 'positive'},
  {name: 'recommendation', icon: Compass, color: 'sleep'},
  {name: 'load', icon: ChartColumn, color: 'ride'},
  {name: 'crampRisk', icon: Zap, color: 'warning'},
  {name: 'hydration', icon: Droplets, color: 'hydration'},
  {name: 'fuel', icon: Backpack, color: 'accentText'},
  {name: 'targets', icon: Utensils, color: 'nutrition'},
  {name: 'weight', icon: Scale, color: 'positive'},
  {name: 'season', icon: CalendarRange, color: 'hydration'},
  {name: 'training', icon: Dumbbell, color: 'accentText'},
  {name: 'strength', icon: TrendingUp, color: 'positive'},
  {name: 'recordings', icon: Watch, color: 'ride'},
  {name: 'races', icon: Trophy, color: 'sleep'},
];

export function FormulaCards() {
  return TOPICS.map(topic => <FormulaCard key={topic.name} {...topic} />);
}

function FormulaCard({name, icon, color}) {
  const {t} = useTranslation('formulas');
  const [isExpanded, setIsExpanded] = useState(false);
  const values = getFormulaValues(name);
  const terms = isExpanded ? t(`${name}.terms`, {...values, returnObjects: true}) : [];

  return (
    <CardList>
      <ListRow
        icon={icon}
        color={color}
        title={t(`${name}.title`)}
        subtitle={t(`${name}.summary`, values)}
        aria-expanded={isExpanded}
        trailing={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" size={18} />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {terms.map(({label, text}) => (
        <Column key={label} accessible gap="xs">
          <Text variant="overline" color="secondaryText">
            {label}
          </Text>
          <Text>{text}</Text>
        </Column>
      ))}
    </CardList>
  );
}
