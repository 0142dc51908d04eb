import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {SCREEN_PADDING} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {usePullToRefresh} from '../../components/usePullToRefresh';
import {useRefresh} from '../../data/hooks/useRefresh';
import {filterRacesByClass, listRaceClasses} from '../../domain/races';
import {groupRidesByPeriod} from '../../domain/rideSchedule';
import {ALL_CLASSES, ClassFilter} from './ClassFilter';
import {PercentileHero} from './PercentileHero';
import {RaceResultRow} from './RaceResultRow';
import {SeasonHeading} from './SeasonHeading';

// The default would scroll to keep a row in place when the class filter changes.
const SCROLL_ANCHORING = {disabled: true};

const getItemKey = item => item.race?.id ?? item.year;
const getItemType = item => (item.race ? 'race' : 'season');
const renderItem = ({item}) =>
  item.race ? <RaceResultRow {...item} /> : <SeasonHeading {...item} />;

function createSeasonItems({period, rides}) {
  return [
    {year: period, races: rides},
    ...rides.map((race, index) => ({
      race,
      isFirst: index === 0,
      isLast: index === rides.length - 1,
    })),
  ];
}

export function RaceTable({races}) {
  const refreshProps = usePullToRefresh(useRefresh());
  const [selectedClass, setSelectedClass] = useState(ALL_CLASSES);

  const raceClasses = useMemo(() => listRaceClasses(races), [races]);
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
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      contentContainerStyle={SCREEN_PADDING}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={
        <Column gap="md">
          <PercentileHero key={raceClass} races={visibleRaces} />
          {raceClasses.length > 0 && races.length > 1 ? (
            <ClassFilter raceClasses={raceClasses} value={raceClass} onChange={setSelectedClass} />
          ) : null}
        </Column>
      }
      {...refreshProps}
    />
  );
}
