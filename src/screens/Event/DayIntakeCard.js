import {Card} from '../../components/Card';
import {PackQuestion} from '../../components/fuel/PackQuestion';
import {usePartPacks} from '../../data/hooks/fuel/useRideFuel';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {sumValues} from '../../domain/statistics';
import {useLogPackShare} from '../hooks/useLogPackShare';

/** Logs the packs of every part of a moto day, with their pit time, in one answer. */
export function DayIntakeCard({event}) {
  const units = useUnits();
  const partPacks = usePartPacks(event);
  const logShare = useLogPackShare(partPacks);

  if (partPacks.length === 0) {
    return null;
  }

  const sumField = field => sumValues(partPacks.map(({pack}) => pack[field] ?? 0));
  const [{share}] = partPacks;
  return (
    <Card>
      <PackQuestion
        pack={{
          fluidMl: sumField('fluidMl'),
          carbsG: sumField('carbsG'),
          pitMin: sumField('pitMin'),
        }}
        share={partPacks.every(partPack => partPack.share === share) ? share : null}
        units={units}
        onChange={logShare}
      />
    </Card>
  );
}
