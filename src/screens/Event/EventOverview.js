import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {getClassOptions} from '../../components/events/eventText';
import {IconButton} from '../../components/IconButton';
import {RestWarning} from '../../components/readiness/RestWarning';
import {getRideTitle} from '../../components/rides/rideText';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {useDayFuel} from '../../data/hooks/fuel/useDayFuel';
import {useRestAdvice} from '../../data/hooks/readiness/useRestAdvice';
import {useNow} from '../../data/hooks/useClock';
import {useEntitlement} from '../../data/hooks/useEntitlement';
import {useRefresh} from '../../data/hooks/useRefresh';
import {findCurrentPit, getRaceDay} from '../../domain/events/raceDay';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {ConditionsCard} from './ConditionsCard';
import {DayIntakeCard} from './DayIntakeCard';
import {EventActionsSheet} from './EventActionsSheet';
import {EventHero} from './EventHero';
import {FuelCards} from './FuelCards';
import {MotoList} from './MotoList';
import {MotoResultSheet} from './MotoResultSheet';
import {OverallList} from './OverallList';
import {OverallSheet} from './OverallSheet';
import {StageList} from './StageList';
import {useEventActions} from './useEventActions';

const NO_FUEL = {before: null, pits: [], pitItems: [], after: null};

export function EventOverview({event}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const now = useNow();
  const refreshData = useRefresh();
  const {isEntitled} = useEntitlement();
  const requireEntitlement = useEntitlementGate();
  const actions = useEventActions(event.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The id of the part or the result whose sheet is open.
  const [selectedId, setSelectedId] = useState(null);

  const raceDay = getRaceDay(event, now);
  const restAdvice = useRestAdvice(raceDay.nextPart);
  const dayFuel = useDayFuel(raceDay.date);
  const fuel = isEntitled ? dayFuel : NO_FUEL;
  const selectedPart = event.parts.find(part => part.id === selectedId);
  const selectedResult = event.results.find(result => result.id === selectedId);
  const isMotoDay = event.format === 'motos' && raceDay.dayCount === 1;
  const fuelCards = <FuelCards event={event} fuel={fuel} />;

  const openSheet = requireEntitlement(({id}) => setSelectedId(id));
  const closeSheet = () => setSelectedId(null);
  const logPart = part =>
    part.partKind === 'moto'
      ? openSheet(part)
      : navigation.navigate('LogResult', {rideId: part.id});

  const renderFooter = ({phase, partToLog, overallToLog}) => {
    if (phase === 'cancelled') {
      return <Button label={t('menu.restoreEvent')} onPress={actions.restoreEvent} />;
    }
    if (partToLog) {
      const label = t('parts.log', {part: getRideTitle(partToLog)});
      return <Button label={label} onPress={() => logPart(partToLog)} />;
    }
    if (overallToLog) {
      const label = t('overall.enter', getClassOptions(overallToLog.raceClass));
      return <Button label={label} onPress={() => openSheet(overallToLog)} />;
    }
    return null;
  };

  return (
    <Screen
      header={
        <StackHeader title={getRideTitle(event)} onBack={navigation.goBack}>
          <IconButton icon={Ellipsis} label={t('menu.title')} onPress={() => setIsMenuOpen(true)} />
        </StackHeader>
      }
      footer={renderFooter(raceDay)}
      onRefresh={refreshData}>
      {restAdvice ? <RestWarning {...restAdvice} /> : null}
      <EventHero event={event} raceDay={raceDay} />
      <ConditionsCard raceDay={raceDay} onAddConditions={actions.editEvent} />
      {isMotoDay ? (
        <MotoList
          event={event}
          nextPart={raceDay.phase === 'ongoing' ? raceDay.nextPart : undefined}
          currentPit={findCurrentPit({event, pits: fuel.pits, now})}
          onLog={logPart}
          onMarkDone={actions.markPartDone}
        />
      ) : (
        <StageList event={event} nextPart={raceDay.nextPart} />
      )}
      {raceDay.phase === 'ended' ? null : fuelCards}
      <OverallList raceDay={raceDay} onSelect={openSheet} />
      {raceDay.phase === 'ended' && isMotoDay && isEntitled ? (
        <DayIntakeCard event={event} />
      ) : null}
      {raceDay.phase === 'ended' ? fuelCards : null}
      {selectedPart ? (
        <MotoResultSheet event={event} part={selectedPart} onClose={closeSheet} />
      ) : null}
      {selectedResult ? (
        <OverallSheet event={event} result={selectedResult} onClose={closeSheet} />
      ) : null}
      {isMenuOpen ? (
        <EventActionsSheet event={event} actions={actions} onClose={() => setIsMenuOpen(false)} />
      ) : null}
    </Screen>
  );
}
