import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {STACK_OPTIONS} from '../components/stackOptions';
import {BackgroundTasks} from './BackgroundTasks';
import {EntitlementGate, PaywallRoute} from './paywallRoutes';
import {STACK_ROUTES} from './stackRoutes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

// Forms slide up as ordinary cards. A native modal would cover the toasts.
const FORM_OPTIONS = {animation: 'slide_from_bottom', animationDuration: 250};

export function MainNavigator() {
  return (
    <>
      <BackgroundTasks />
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Paywall" component={PaywallRoute} options={FORM_OPTIONS} />
        {STACK_ROUTES.map(({name, component, isForm, isPaid}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={isPaid ? props => <EntitlementGate {...props} isForm={isForm} /> : undefined}
            options={isForm ? FORM_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
    </>
  );
}
