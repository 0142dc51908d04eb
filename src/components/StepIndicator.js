import {StyleSheet} from 'react-native';
import {ProgressBar} from './ProgressBar';
import {Row} from './Stack';

/** One bar per step. `progress` counts steps and may be fractional. */
export function StepIndicator({stepCount, progress, style}) {
  return (
    <Row gap="xs" style={style}>
      {Array.from({length: stepCount}, (_, index) => (
        <ProgressBar key={index} progress={progress - index} style={styles.step} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: {flex: 1},
});
