import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ProgressBar} from '../../components/ProgressBar';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {extendRest, REST_EXTENSION_SEC, togglePause} from '../../domain/training/workoutProgress';
import {formatDigitalDuration, joinDetails} from '../../i18n/format';

const PHASE_COLORS = {
  preparation: 'warning',
  work: 'positive',
  first_side: 'positive',
  side_change: 'warning',
  second_side: 'positive',
  rest: 'hydration',
};

export function TimerPanel({timer, setLabel, isPaused, onAction}) {
  const {t} = useTranslation('training');
  const {phase, remainingMs, durationMs} = timer;
  const isRest = phase === 'rest';
  const phaseLabel = t(isPaused ? 'guided.paused' : `guided.phase.${phase}`);
  const color = isPaused ? 'secondaryText' : PHASE_COLORS[phase];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(phaseLabel);
  }, [phaseLabel]);

  return (
    <Column>
      <Text variant="label" color={color}>
        {joinDetails(phaseLabel, isRest ? t('guided.nextSet', {setLabel}) : setLabel)}
      </Text>
      <Row>
        <Text role="timer" variant="numeralLarge" style={styles.countdown}>
          {formatDigitalDuration(Math.ceil(remainingMs / 1000))}
        </Text>
        {isRest ? (
          <Button
            isCompact
            variant="secondary"
            label={t('guided.extendRest', {seconds: REST_EXTENSION_SEC})}
            onPress={() => onAction(extendRest)}
          />
        ) : null}
        <IconButton
          icon={isPaused ? Play : Pause}
          label={t(isPaused ? 'guided.resume' : 'guided.pause')}
          onPress={() => onAction(togglePause)}
        />
      </Row>
      <ProgressBar progress={remainingMs / durationMs} color={color} />
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: {flex: 1, fontVariant: ['tabular-nums']},
});
