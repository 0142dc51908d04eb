import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Stack';
import {SPACING} from '../../theme';

function getPrimaryControl(isTimed, timer) {
  if (timer?.phase === 'rest') {
    return {icon: Play, name: 'endRest'};
  }
  return isTimed && !timer ? {icon: Play, name: 'startTimer'} : {icon: Check, name: 'completeSet'};
}

/** `onAction` receives the name of an action of useGuidedWorkout. */
export function StepControls({isTimed, timer, canUndo, onAction}) {
  const {t} = useTranslation('training');
  const {icon, name} = getPrimaryControl(isTimed, timer);

  return (
    <Row>
      <IconButton
        icon={Undo2}
        label={t('guided.undo')}
        isDisabled={!canUndo}
        onPress={() => onAction('undoStep')}
      />
      <Button
        icon={icon}
        label={t(`guided.${name}`)}
        style={styles.primary}
        onPress={() => onAction(name)}
      />
      <IconButton
        icon={SkipForward}
        label={t('guided.skip')}
        onPress={() => onAction('skipExercise')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  primary: {flex: 1, paddingHorizontal: SPACING.md},
});
