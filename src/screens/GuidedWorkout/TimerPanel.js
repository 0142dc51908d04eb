import Flame from 'lucide-react-native/icons/flame';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ProgressBar} from '../../components/ProgressBar';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useIsCompactWindow} from '../../components/useIsCompactWindow';
import {REST_EXTENSION_SEC} from '../../domain/training/workoutClock';
import {formatDigitalDuration, joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';

const PHASE_COLORS = {
  preparation: 'warning',
  work: 'positive',
  first_side: 'positive',
  side_change: 'warning',
  second_side: 'positive',
  rest: 'hydration',
};

/** During a rest, the rider can mark `ratedSet`, the set before it, as hard. */
export function TimerPanel({timer, setLabel, isPaused, ratedSet, onAction, onHardChange}) {
  const {t} = useTranslation('training');
  const isCompact = useIsCompactWindow();
  const {phase, remainingMs, durationMs} = timer;
  const isRest = phase === 'rest';
  const phaseLabel = t(isPaused ? 'guided.paused' : `guided.phase.${phase}`);
  const color = isPaused ? 'secondaryText' : PHASE_COLORS[phase];

  useAnnouncement(phaseLabel);

  return (
    <Column gap="xs">
      <Text variant="label" color={color}>
        {joinDetails(phaseLabel, isRest ? t('guided.nextSet', {setLabel}) : setLabel)}
      </Text>
      <Row isWrapping>
        <Text role="timer" variant="display" style={styles.countdown}>
          {formatDigitalDuration(Math.ceil(remainingMs / 1000))}
        </Text>
        <Row>
          {isRest && ratedSet ? (
            <Button
              isCompact
              role="checkbox"
              aria-checked={Boolean(ratedSet.isHard)}
              aria-label={t('strength:hard.lastSet')}
              variant={ratedSet.isHard ? 'inverse' : 'secondary'}
              icon={isCompact ? undefined : Flame}
              label={t('strength:hard.short')}
              style={styles.button}
              onPress={() => onHardChange(ratedSet, !ratedSet.isHard)}
            />
          ) : null}
          {isRest ? (
            <Button
              isCompact
              isRepeatable
              variant="secondary"
              label={t('guided.extendRest', {seconds: REST_EXTENSION_SEC})}
              style={styles.button}
              onPress={() => onAction('extendRest')}
            />
          ) : null}
          <IconButton
            icon={isPaused ? Play : Pause}
            label={t(isPaused ? 'guided.resume' : 'guided.pause')}
            onPress={() => onAction('togglePause')}
          />
        </Row>
      </Row>
      <ProgressBar progress={remainingMs / durationMs} color={color} />
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: {flexGrow: 1, fontVariant: ['tabular-nums']},
  button: {paddingHorizontal: SPACING.md},
});
