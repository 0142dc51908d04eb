import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {LineChart} from './LineChart';

function renderChart(props) {
  render(
    <LineChart
      label="Score"
      points={[60, 70, 80].map((y, x) => ({x, y}))}
      yDomain={[0, 100]}
      yTicks={[50]}
      xLabels={['Mon']}
      color="accent"
      {...props}
    />,
  );
  return screen.getByLabelText('Score');
}

test('uses the width of a layout event that is released before the next render', () => {
  const onSelect = jest.fn();
  const chart = renderChart({onSelect});

  act(() => {
    for (const width of [100, 300]) {
      const event = {nativeEvent: {layout: {width}}};
      chart.props.onLayout(event);
      event.nativeEvent = null;
    }
  });
  fireEvent(chart, 'responderGrant', {nativeEvent: {locationX: 150}});

  expect(onSelect).toHaveBeenCalledWith(1);
});

test('a screen reader adjusts the selected point', () => {
  const onSelect = jest.fn();
  renderChart({selectedIndex: 1, onSelect});

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(onSelect).toHaveBeenCalledWith(2);
});

test('a chart without onSelect is an image', () => {
  renderChart();

  expect(screen.getByRole('img', {name: 'Score'})).toBeOnTheScreen();
});
