import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Stack';
import {
  canUndoStep,
  completeSet,
  endRest,
  skipExercise,
  startWorkTimer,
  undoStep,
} from '../../domain/training/workoutProgress';
import {SPACING} from '../../theme';

function getPrimaryControl(exercise, timer) {
  if (timer?.phase === 'rest') {
    return {icon: SkipForward, labelKey: 'guided.endRest', action: endRest};
  }
  return exercise.seconds && !timer
    ? {icon: Play, labelKey: 'guided.startTimer', action: startWorkTimer}
    : {icon: Check, labelKey: 'guided.completeSet', action: completeSet};
}

export function StepControls({exercise, progress, onAction}) {
  const {t} = useTranslation('training');
  const {icon, labelKey, action} = getPrimaryControl(exercise, progress.timers[0]);

  return (
    <Row isWrapping>
      <IconButton
        icon={Undo2}
        label={t('guided.undo')}
        isDisabled={!canUndoStep(progress)}
        onPress={() => onAction(undoStep)}
      />
      <Button
        variant="secondary"
        label={t('workout.skip')}
        aria-label={t('guided.skip')}
        onPress={() => onAction(skipExercise)}
      />
      <Button
        icon={icon}
        label={t(labelKey)}
        style={styles.primary}
        onPress={() => onAction(action)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  primary: {flexGrow: 1, paddingHorizontal: SPACING.md},
});
