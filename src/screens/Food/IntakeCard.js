import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useFontScale, useHasLargeText} from '../../components/fontScale';
import {formatGrams, formatKcal} from '../../components/food/foodText';
import {HeroCard} from '../../components/HeroCard';
import {ProgressBar} from '../../components/ProgressBar';
import {RingChart} from '../../components/RingChart';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useIsCompactWindow} from '../../components/useIsCompactWindow';
import {useFoodDay} from '../../data/hooks/food/useFoodDay';
import {MACRO_NAMES} from '../../domain/food/nutrients';
import {formatNumber} from '../../i18n/format';
import {SPACING} from '../../theme';

const MACRO_COLORS = {proteinG: 'sleep', carbsG: 'hydration', fatG: 'fat'};
const MIN_MACRO_WIDTH = 128;

export function IntakeCard({date, onExplain}) {
  const {t} = useTranslation('food');
  const {totals, targets} = useFoodDay(date);
  const fontScale = useFontScale();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompactWindow();

  const isOver = totals.kcal > targets.kcal;
  const difference = formatNumber(Math.abs(targets.kcal - totals.kcal));
  const caption = t(isOver ? 'intake.over' : 'intake.left');

  return (
    <HeroCard style={styles.card}>
      <Row isWrapping gap={isCompact ? 'md' : 'xl'} style={styles.charts}>
        <Column accessible role="img" aria-label={`${difference} ${caption}`}>
          <RingChart
            progress={totals.kcal / targets.kcal}
            color="nutrition"
            size={isCompact ? 108 : 140}>
            <Text variant={isCompact ? 'numeralSmall' : 'title'} allowFontScaling={false}>
              {difference}
            </Text>
            <Text
              variant="caption"
              color={isOver ? 'warning' : 'secondaryText'}
              maxFontSizeMultiplier={1.2}>
              {caption}
            </Text>
          </RingChart>
        </Column>
        <Column gap="md" style={{flexGrow: 1, flexBasis: MIN_MACRO_WIDTH * fontScale}}>
          {MACRO_NAMES.map(name => (
            <MacroProgress key={name} name={name} eatenG={totals[name]} targetG={targets[name]} />
          ))}
        </Column>
      </Row>
      <Row isSpread isWrapping={hasLargeText} style={hasLargeText ? styles.stackedSummary : null}>
        <Text variant="caption" color="secondaryText" style={styles.summary}>
          {t(isCompact ? 'intake.summaryShort' : 'intake.summary', {
            eaten: formatNumber(totals.kcal),
            target: formatKcal(targets.kcal),
          })}
        </Text>
        <Button
          variant="link"
          label={t('target.title')}
          style={styles.summary}
          onPress={onExplain}
        />
      </Row>
    </HeroCard>
  );
}

function MacroProgress({name, eatenG, targetG}) {
  const {t} = useTranslation('food');
  const texts = {
    name: t(`nutrients.${name}`),
    eaten: formatNumber(eatenG),
    target: formatGrams(targetG),
  };
  return (
    <Column accessible aria-label={t('intake.macroLabel', texts)} gap="xs">
      <Row isSpread isWrapping gap="xs" align="baseline">
        <Text variant="caption" color="secondaryText">
          {texts.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          <Text variant="label">{texts.eaten}</Text>
          {t('intake.macroTarget', texts)}
        </Text>
      </Row>
      <ProgressBar progress={eatenG / Math.max(1, targetG)} color={MACRO_COLORS[name]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingBottom: SPACING.xs},
  charts: {justifyContent: 'center'},
  stackedSummary: {rowGap: 0, marginTop: SPACING.sm},
  summary: {flexShrink: 1},
});
