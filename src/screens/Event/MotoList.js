import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {renderOutcome} from '../../components/events/renderOutcome';
import {useFontScale, useHasLargeText} from '../../components/fontScale';
import {listPitAmounts} from '../../components/fuel/fuelText';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {formatRideZone, getRideTitle} from '../../components/rides/rideText';
import {RowAction} from '../../components/rides/RowAction';
import {Text} from '../../components/Text';
import {useHydrationPlan} from '../../data/hooks/rides/useHydrationPlan';
import {useNow} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {isPartUnlogged, isScoredPart} from '../../domain/events/events';
import {getRideDurationMin, getRideTime} from '../../domain/rides/rides';
import {hasRideEnded} from '../../domain/rides/rideSchedule';
import {formatDuration, formatTime, joinDetails} from '../../i18n/format';

const LONGEST_TIME = '22:00';
const TIME_CHARACTER_WIDTH = 8.5;

/** A moto day in order of time, with `currentPit` between the two parts that it separates. */
export function MotoList({event, nextPart, currentPit, ...handlers}) {
  return (
    <CardList>
      {event.parts.flatMap(part => [
        part.id === currentPit?.nextRideId ? <PitRow key="pit" pit={currentPit} /> : null,
        <PartRow
          key={part.id}
          part={part}
          isCurrent={currentPit ? false : part === nextPart}
          {...handlers}
        />,
      ])}
    </CardList>
  );
}

/** With large text, `time` is a line above the row, which leaves the gutter's width to the title. */
function TimedRow({time, isCurrent, ...rowProps}) {
  const fontScale = useFontScale();
  const hasLargeText = useHasLargeText();
  const minWidth = formatTime(LONGEST_TIME).length * TIME_CHARACTER_WIDTH * fontScale;
  const timeText = (
    <Text variant="label" color={isCurrent ? 'accentText' : 'secondaryText'} style={{minWidth}}>
      {time}
    </Text>
  );
  return hasLargeText ? (
    <>
      {timeText}
      <ListRow {...rowProps} />
    </>
  ) : (
    <ListRow leading={timeText} {...rowProps} />
  );
}

function PitRow({pit}) {
  const {t} = useTranslation('events');
  const units = useUnits();
  return (
    <TimedRow
      accessible
      isCurrent
      time={t('parts.now')}
      title={t('parts.pit', {duration: formatDuration(pit.durationMin)})}
      subtitle={joinDetails(...listPitAmounts(pit, units))}
      accessory={<Icon icon={CupSoda} color="accentText" />}
    />
  );
}

function PartRow({part, isCurrent, onLog, onMarkDone}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const now = useNow();
  const {plan} = useHydrationPlan(part);

  const getStateProps = () => {
    const duration = formatDuration(getRideDurationMin(part));
    if (part.status === 'cancelled') {
      return {subtitle: t('rides:list.cancelled')};
    }
    if (!hasRideEnded(part, now)) {
      return {
        subtitle: joinDetails(duration, plan && t('rides:risk.chip.full', {riskPct: plan.riskPct})),
      };
    }
    if (isScoredPart(part)) {
      const props = {subtitle: part.notes || duration, trailing: renderOutcome(part)};
      return isPartUnlogged(part) ? {...props, onPress: () => onLog(part)} : props;
    }
    return part.status === 'planned'
      ? {
          subtitle: duration,
          trailing: <RowAction label={t('parts.markDone')} />,
          onPress: () => onMarkDone(part),
        }
      : {
          subtitle: joinDetails(t('parts.done'), duration),
          accessory: <Icon icon={CircleCheck} color="positive" />,
        };
  };

  return (
    <TimedRow
      time={`${formatTime(getRideTime(part))}\n${formatRideZone(part.dateTime)}`.trim()}
      isCurrent={isCurrent}
      title={getRideTitle(part)}
      onPress={() => navigation.navigate('PreRide', {rideId: part.id})}
      {...getStateProps()}
    />
  );
}
