import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {LoadBars} from '../../components/readiness/LoadBars';
import {LOAD_STATUS_COLORS} from '../../components/readiness/loadStatusColors';
import {Column, Row} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {useIsCompactWindow} from '../../components/useIsCompactWindow';
import {useTrainingLoad} from '../../data/hooks/readiness/useTrends';
import {WEEK_DAY_COUNT} from '../../domain/load/loadSummary';
import {formatNumber} from '../../i18n/format';
import {Tile} from './Tile';

const BARS_HEIGHT = 26;

/** Hidden until the rider has trained, in the last seven days or in the usual week. */
export function LoadCard() {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const isCompact = useIsCompactWindow();
  const {weeklyLoad, chronicWeeklyLoad, status, periods} = useTrainingLoad(WEEK_DAY_COUNT);

  if (!weeklyLoad && !chronicWeeklyLoad) {
    return null;
  }
  return (
    <Tile
      accessibilityHint={t('load.tileHint')}
      onPress={() => navigation.navigate('ScoreDetail', {view: 'load'})}>
      <Column>
        <Text variant="overline" color="secondaryText">
          {t('load.tileTitle')}
        </Text>
        <Text variant="numeralSmall">{formatNumber(weeklyLoad)}</Text>
      </Column>
      <LoadBars periods={periods} height={BARS_HEIGHT} />
      {status ? (
        <Row>
          <StatusChip
            label={t(`trends.statuses.${status}`, {context: isCompact ? 'short' : ''})}
            color={LOAD_STATUS_COLORS[status]}
          />
        </Row>
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('load.pendingTitle')}
        </Text>
      )}
    </Tile>
  );
}
