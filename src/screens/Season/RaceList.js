import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {getPriorityName} from '../../components/events/eventText';
import {PRIORITY_COLORS} from '../../components/events/priorityColors';
import {PriorityControl} from '../../components/events/PriorityControl';
import {ListRow} from '../../components/ListRow';
import {getRideTitle} from '../../components/rides/rideText';
import {Sheet} from '../../components/Sheet';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {useIsCompactWindow} from '../../components/useIsCompactWindow';
import {useSetPriority} from '../../data/hooks/events/useEventMutations';
import {getRideDate} from '../../domain/rides/rides';
import {formatDate, joinDetails} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {useOpenRace} from '../hooks/useOpenRace';

/** The coming races with their priorities. `onAddGoal` adds a row that asks for a goal race. */
export function RaceList({races, onAddGoal}) {
  const {t} = useTranslation('season');
  const [selectedId, setSelectedId] = useState(null);
  const selectedRace = races.find(race => race.id === selectedId);
  return (
    <>
      <CardList>
        {races.map(race => (
          <RaceRow key={race.id} race={race} onPress={() => setSelectedId(race.id)} />
        ))}
        {onAddGoal ? (
          <ListRow
            icon={Trophy}
            color="ride"
            title={t('races.addGoal')}
            subtitle={t(races.length > 0 ? 'races.chooseGoalHint' : 'races.addGoalHint')}
            onPress={onAddGoal}
          />
        ) : null}
      </CardList>
      {selectedRace ? <RaceSheet race={selectedRace} onClose={() => setSelectedId(null)} /> : null}
    </>
  );
}

function RaceRow({race, onPress}) {
  const isCompact = useIsCompactWindow();
  const color = PRIORITY_COLORS[race.priority] ?? 'secondaryText';
  const priorityName = getPriorityName(race.priority);
  return (
    <ListRow
      icon={race.priority === 'primary' ? Trophy : Flag}
      color={color}
      title={getRideTitle(race)}
      subtitle={joinDetails(formatDate(getRideDate(race), 'medium'), isCompact && priorityName)}
      trailing={
        priorityName && !isCompact ? <StatusChip label={priorityName} color={color} /> : null
      }
      onPress={onPress}
    />
  );
}

function RaceSheet({race, onClose}) {
  const {t} = useTranslation('events');
  const requireEntitlement = useEntitlementGate();
  const openRace = useOpenRace();
  const setPriority = useSetPriority();
  const handleOpen = () => {
    onClose();
    openRace(race);
  };
  return (
    <Sheet
      overline={formatDate(getRideDate(race), 'full')}
      title={getRideTitle(race)}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('season:races.open')} onPress={handleOpen} />}>
      <PriorityControl
        label={t('priority.label')}
        value={race.priority}
        onChange={requireEntitlement(priority =>
          setPriority.mutate({calendarRaces: [race], priority}),
        )}
      />
      <Text color="secondaryText">
        {t([`priority.effects.${race.priority}`, 'priority.effects.unmarked'])}
      </Text>
      <ErrorBanner error={setPriority.error} />
    </Sheet>
  );
}
