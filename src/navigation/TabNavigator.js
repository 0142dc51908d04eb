import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {FoodScreen} from '../screens/Food/FoodScreen';
import {GroupsScreen} from '../screens/Groups/GroupsScreen';
import {RideScreen} from '../screens/Ride/RideScreen';
import {TodayScreen} from '../screens/Today/TodayScreen';
import {TrainScreen} from '../screens/Train/TrainScreen';
import {ThemeScope} from '../theme';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => (
  <ThemeScope scheme="dark">
    <TabBar {...props} />
  </ThemeScope>
);

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false, freezeOnBlur: true}}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Train" component={TrainScreen} />
      <Tab.Screen name="Ride" component={RideScreen} />
      <Tab.Screen name="Food" component={FoodScreen} />
      <Tab.Screen name="Groups" component={GroupsScreen} />
    </Tab.Navigator>
  );
}
