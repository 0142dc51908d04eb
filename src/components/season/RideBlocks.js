import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDuration, joinDetails} from '../../i18n/format';
import {createStyleHook} from '../../theme';
import {useHasLargeText} from '../fontScale';
import {ListRow} from '../ListRow';
import {Column, Row} from '../Stack';
import {Text} from '../Text';

const HEIGHT_PER_INTENSITY = 10;
const REST_HEIGHT = 4;

/** Lists `{durationMin, intensity}` for each repeat and rest of a block. A rest has intensity 0. */
function listSegments({repeatCount, durationMin, restMin, intensity}) {
  const repeat = [
    {durationMin: restMin, intensity: 0},
    {durationMin, intensity},
  ];
  return Array(repeatCount)
    .fill(repeat)
    .flat()
    .slice(1)
    .filter(segment => segment.durationMin > 0);
}

/** The timed blocks of a ride session, as a profile of intensity over time and as a list. */
export function RideBlocks({blocks}) {
  const {t} = useTranslation('season');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Column gap={hasLargeText ? 'xl' : 'sm'}>
      <Row aria-hidden align="flex-end" style={styles.profile}>
        {blocks.flatMap(listSegments).map(({durationMin, intensity}, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                flex: durationMin,
                height: intensity * HEIGHT_PER_INTENSITY || REST_HEIGHT,
                opacity: 0.25 + 0.15 * intensity,
              },
            ]}
          />
        ))}
      </Row>
      {blocks.map(({drill, repeatCount, durationMin, restMin}, index) => (
        <ListRow
          key={index}
          accessible
          title={t([`ride.drills.${drill}.title`, 'ride.unknownTitle'])}
          subtitle={joinDetails(
            t(`ride.drills.${drill}.hint`, {defaultValue: ''}),
            repeatCount > 1 && restMin > 0 && t('ride.rest', {duration: formatDuration(restMin)}),
          )}
          trailing={
            <Text variant="label">
              {t('ride.repeats', {count: repeatCount, duration: formatDuration(durationMin)})}
            </Text>
          }
        />
      ))}
    </Column>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  profile: {gap: 2},
  segment: {borderRadius: 4, backgroundColor: colors.ride},
}));
