import {useMemo, useState} from 'react';
import {SectionedList} from '../../components/SectionedList';
import {Column} from '../../components/Stack';
import {useRefresh} from '../../data/hooks/useRefresh';
import {filterRacesByClass, listRaceClasses} from '../../domain/rides/races';
import {groupRidesByPeriod} from '../../domain/rides/rideSchedule';
import {SPACING} from '../../theme';
import {ALL_CLASSES, ClassFilter} from './ClassFilter';
import {PercentileHero} from './PercentileHero';
import {RaceResultRow} from './RaceResultRow';
import {SeasonHeading} from './SeasonHeading';

const renderItem = ({item}) =>
  item.type === 'race' ? <RaceResultRow {...item} /> : <SeasonHeading {...item} />;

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
