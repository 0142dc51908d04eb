import {EditGroupRideScreen} from '../../screens/EditGroupRide/EditGroupRideScreen';
import {GroupScreen} from '../../screens/Group/GroupScreen';
import {GroupDetailsScreen} from '../../screens/GroupDetails/GroupDetailsScreen';
import {GroupRidesScreen} from '../../screens/GroupRides/GroupRidesScreen';

export const GROUP_ROUTES = [
  {name: 'Group', component: GroupScreen, isPaid: true},
  {name: 'GroupDetails', component: GroupDetailsScreen, isPaid: true},
  {name: 'GroupRides', component: GroupRidesScreen, isPaid: true},
  {name: 'EditGroupRide', component: EditGroupRideScreen, isForm: true, isPaid: true},
];
