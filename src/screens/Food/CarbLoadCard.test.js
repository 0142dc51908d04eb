import {screen} from '@testing-library/react-native';
import {setSwitch} from '../../../test/interactions';
import {renderFoodTab} from '../../../test/renderFoodTab';
import {buildRide} from '../../../test/rideRecords';

test('fuelling up for tomorrow’s race raises the target of today', async () => {
  const race = buildRide(1, {
    dateTime: '2027-06-16T09:00:00+02:00',
    name: 'Granite Scramble',
    type: 'race',
    plannedMin: 300,
    intensity: 4,
  });
  await renderFoodTab({profile: {weightKg: 88, heightCm: 183, age: 38}, records: [race]});
  await setSwitch('Fuel up for Granite Scramble', true);

  expect(await screen.findByText('4,094')).toBeOnTheScreen();
});
