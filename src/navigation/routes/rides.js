import {EditRideScreen} from '../../screens/EditRide/EditRideScreen';
import {EventScreen} from '../../screens/Event/EventScreen';
import {FuelProductsScreen} from '../../screens/FuelProducts/FuelProductsScreen';
import {ImportRecordingsScreen} from '../../screens/ImportRecordings/ImportRecordingsScreen';
import {ImportResultsScreen} from '../../screens/ImportResults/ImportResultsScreen';
import {LogResultScreen} from '../../screens/LogResult/LogResultScreen';
import {NewRecordingsScreen} from '../../screens/NewRecordings/NewRecordingsScreen';
import {PreRideScreen} from '../../screens/PreRide/PreRideScreen';
import {RaceHistoryScreen} from '../../screens/RaceHistory/RaceHistoryScreen';

export const RIDE_ROUTES = [
  {name: 'EditRide', component: EditRideScreen, isForm: true, isPaid: true},
  {name: 'PreRide', component: PreRideScreen},
  {name: 'FuelProducts', component: FuelProductsScreen},
  {name: 'LogResult', component: LogResultScreen, isForm: true, isPaid: true},
  {name: 'RaceHistory', component: RaceHistoryScreen},
  {name: 'Event', component: EventScreen},
  {name: 'ImportResults', component: ImportResultsScreen, isForm: true, isPaid: true},
  {name: 'ImportRecordings', component: ImportRecordingsScreen, isForm: true, isPaid: true},
  {name: 'NewRecordings', component: NewRecordingsScreen, isPaid: true},
];
