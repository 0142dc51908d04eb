import {render} from '@testing-library/react-native';
import {doubleTapButton} from '../../../test/interactions';
import {SQUATS} from '../../../test/trainingRecords';
import {createProgress} from '../../domain/training/workoutProgress';
import {initializeI18n} from '../../i18n';
import {StepControls} from './StepControls';

beforeAll(initializeI18n);

it.each(['Set done', 'Skip exercise'])(
  'dispatches one action for a double tap on %s',
  async name => {
    const onAction = jest.fn();
    const progress = createProgress({planId: 'plan-1', exercises: [SQUATS], now: 0});
    render(<StepControls exercise={SQUATS} progress={progress} onAction={onAction} />);

    await doubleTapButton(name);

    expect(onAction).toHaveBeenCalledTimes(1);
  },
);
