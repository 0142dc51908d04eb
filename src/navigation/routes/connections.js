import {ConnectionsScreen} from '../../screens/Connections/ConnectionsScreen';

export const CONNECTION_ROUTES = [{name: 'Connections', component: ConnectionsScreen}];
