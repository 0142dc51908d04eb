import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {RaceResultRow} from '../../components/events/RaceResultRow';
import {SectionedList} from '../../components/SectionedList';
import {Column} from '../../components/Stack';
import {useRefresh} from '../../data/hooks/useRefresh';
import {createLastYearLookup} from '../../domain/events/raceHistory';
import {filterRacesByClass, listRaceClasses} from '../../domain/rides/races';
import {groupRidesByPeriod} from '../../domain/rides/rideSchedule';
import {SPACING} from '../../theme';
import {ALL_CLASSES, ClassFilter} from './ClassFilter';
import {PercentileHero} from './PercentileHero';
import {SeasonHeading} from './SeasonHeading';

function createSeasonItems({period, rides}) {
  return [
    {type: 'season', id: period, year: period, races: rides},
    ...rides.map((race, index) => ({
      type: 'race',
      id: race.id,
      race,
      isFirst: index === 0,
      isLast: index === rides.length - 1,
    })),
  ];
}

export function RaceTable({races, footer}) {
  const navigation = useNavigation();
  const refreshData = useRefresh();
  const [selectedClass, setSelectedClass] = useState(ALL_CLASSES);

  const raceClasses = useMemo(() => listRaceClasses(races), [races]);
  const isFilterable = filterRacesByClass(races, raceClasses[0]).length < races.length;
  // The selected class disappears when its last race is edited or deleted.
  const raceClass = raceClasses.includes(selectedClass) ? selectedClass : ALL_CLASSES;
  const visibleRaces = useMemo(
    () => (raceClass === ALL_CLASSES ? races : filterRacesByClass(races, raceClass)),
    [races, raceClass],
  );
  const items = useMemo(
    () => groupRidesByPeriod(visibleRaces, 'year').flatMap(createSeasonItems),
    [visibleRaces],
  );
  const findLastYearsRace = useMemo(() => createLastYearLookup(races), [races]);

  const openRace = race =>
    race.parts
      ? navigation.navigate('Event', {eventId: race.eventId})
      : navigation.navigate('PreRide', {rideId: race.id});
  const renderItem = ({item}) =>
    item.type === 'race' ? (
      <RaceResultRow
        {...item}
        lastYearsRace={findLastYearsRace(item.race)}
        onPress={() => openRace(item.race)}
      />
    ) : (
      <SeasonHeading {...item} />
    );

  return (
    <SectionedList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={
        <Column gap="md">
          <PercentileHero key={raceClass} races={visibleRaces} />
          {isFilterable ? (
            <ClassFilter raceClasses={raceClasses} value={raceClass} onChange={setSelectedClass} />
          ) : null}
        </Column>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={{paddingTop: SPACING.lg}}
      onRefresh={refreshData}
    />
  );
}
