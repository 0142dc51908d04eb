import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useFontScale} from '../../components/fontScale';
import {HeroCard} from '../../components/HeroCard';
import {Icon} from '../../components/Icon';
import {formatAdviceSentence, getHeadlineColor} from '../../components/readiness/adviceText';
import {Column, Row} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {useIsCompactWindow} from '../../components/useIsCompactWindow';
import {useEntitlement} from '../../data/hooks/useEntitlement';
import {SPACING} from '../../theme';
import {ScoreRing} from './ScoreRing';
import {SubScoreBars} from './SubScoreBars';

const SLOT_ICONS = {morning: Sunrise, evening: Sunset};
const MIN_SUMMARY_WIDTH = 120;

export function ScoreCard({evaluation, advice, onOpenDetail, onCheckIn}) {
  const {t} = useTranslation('today');
  const {isEntitled} = useEntitlement();
  const fontScale = useFontScale();
  const {slot, score, isCheckedIn} = evaluation;
  const isCompact = useIsCompactWindow();
  const partialChip = score?.isPartial ? (
    <Row style={styles.tag}>
      <StatusChip label={t('score.partial')} />
    </Row>
  ) : null;

  return (
    <HeroCard style={isCompact ? styles.compactCard : null}>
      <Row isWrapping gap={isCompact ? 'md' : 'xl'} style={styles.top}>
        <Column gap="xs" align="center">
          <ScoreRing
            score={score}
            isLocked={!(isEntitled || score)}
            isCompact={isCompact}
            onPress={onOpenDetail}
          />
          {isCompact ? partialChip : null}
        </Column>
        <Column gap="xs" style={{flexGrow: 1, flexBasis: MIN_SUMMARY_WIDTH * fontScale}}>
          <Row gap="xs">
            <Icon icon={SLOT_ICONS[slot]} color="secondaryText" size={16} />
            <Text variant="overline" color="secondaryText">
              {t(`score.${slot}`)}
            </Text>
          </Row>
          {advice.headline ? (
            <>
              <Text
                role="heading"
                variant={isCompact ? 'heading' : 'numeral'}
                color={getHeadlineColor(advice)}>
                {t(`headlines.${advice.headline}`)}
              </Text>
              <Text style={styles.advice}>{formatAdviceSentence(advice, slot)}</Text>
            </>
          ) : (
            <Text variant={isCompact ? 'rowTitle' : 'heading'}>
              {t(isEntitled ? 'score.empty' : 'score.locked')}
            </Text>
          )}
          {advice.headline && !score ? (
            <Text variant="caption" color="secondaryText">
              {t('score.empty')}
            </Text>
          ) : null}
          {isCompact ? null : partialChip}
        </Column>
      </Row>
      <SubScoreBars score={score} isCompact={isCompact} />
      {isCheckedIn && isEntitled ? null : (
        <Button label={t(isEntitled ? 'checkIn.open' : 'score.unlock')} onPress={onCheckIn} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  compactCard: {paddingHorizontal: SPACING.lg},
  top: {justifyContent: 'center'},
  tag: {marginTop: 2},
  advice: {fontSize: 14, lineHeight: 19},
});
