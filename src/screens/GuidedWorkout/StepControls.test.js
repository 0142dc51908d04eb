import {render} from '@testing-library/react-native';
import {doubleTapButton} from '../../../test/interactions';
import {initializeI18n} from '../../i18n';
import {StepControls} from './StepControls';

beforeAll(initializeI18n);

it.each(['Set done', 'Skip exercise', 'Back one set'])(
  'dispatches one action for a double tap on %s',
  async name => {
    const onAction = jest.fn();
    render(<StepControls canUndo onAction={onAction} />);

    await doubleTapButton(name);

    expect(onAction).toHaveBeenCalledTimes(1);
  },
);
