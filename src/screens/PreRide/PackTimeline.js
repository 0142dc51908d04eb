import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {CardList} from '../../components/Card';
import {listPackAmounts} from '../../components/fuel/fuelText';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {joinDetails} from '../../i18n/format';
import {TimelineStep} from './TimelineStep';
import {describeDeviation} from './timelineText';

/** `fuel` is the result of useRideFuel. */
export function PackTimeline({fuel: {plan, packList, steps}}) {
  const {t} = useTranslation('fuel');
  const navigation = useNavigation();
  const units = useUnits();
  return (
    <>
      <CardList>
        <Column>
          {steps.map((step, index) => (
            <TimelineStep
              key={`${step.kind} ${step.time}`}
              step={step}
              isLast={index === steps.length - 1}
            />
          ))}
        </Column>
        {packList.legs.length > 1 ? (
          <Column accessible gap="xs">
            <Text variant="overline" color="secondaryText">
              {t('timeline.total')}
            </Text>
            <Text variant="label">
              {joinDetails(...listPackAmounts({...plan, ...packList}, units))}
            </Text>
          </Column>
        ) : null}
      </CardList>
      {packList.deviations.length > 0 ? (
        <Banner
          message={packList.deviations
            .map(deviation => describeDeviation(deviation, units))
            .join(' ')}
          actionLabel={t('timeline.openProducts')}
          onAction={() => navigation.navigate('FuelProducts')}
        />
      ) : null}
    </>
  );
}
