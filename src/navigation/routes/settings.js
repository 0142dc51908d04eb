import {CalculationsScreen} from '../../screens/Calculations/CalculationsScreen';
import {CreditsScreen} from '../../screens/Credits/CreditsScreen';
import {DeleteAccountScreen} from '../../screens/DeleteAccount/DeleteAccountScreen';
import {EditProfileScreen} from '../../screens/EditProfile/EditProfileScreen';
import {ExportScreen} from '../../screens/Export/ExportScreen';
import {SettingsScreen} from '../../screens/Settings/SettingsScreen';
import {SyncStatusScreen} from '../../screens/SyncStatus/SyncStatusScreen';

export const SETTINGS_ROUTES = [
  {name: 'Settings', component: SettingsScreen},
  {name: 'EditProfile', component: EditProfileScreen, isForm: true, isPaid: true},
  {name: 'SyncStatus', component: SyncStatusScreen},
  {name: 'Export', component: ExportScreen},
  {name: 'DeleteAccount', component: DeleteAccountScreen},
  {name: 'Calculations', component: CalculationsScreen},
  {name: 'Credits', component: CreditsScreen},
];
