import {EditProfileScreen} from '../../screens/EditProfile/EditProfileScreen';

export const SETTINGS_ROUTES = [
  {name: 'EditProfile', component: EditProfileScreen, isForm: true, isPaid: true},
];
