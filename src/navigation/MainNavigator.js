import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';
import {useEntitlement} from '../data/hooks/useEntitlement';
import {PaywallScreen} from '../screens/Paywall/PaywallScreen';
import {BackgroundTasks} from './BackgroundTasks';
import {STACK_ROUTES} from './stackRoutes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

// Forms slide up as ordinary cards. A native modal would cover the toasts.
const FORM_OPTIONS = {animation: 'slide_from_bottom', animationDuration: 250};

export function MainNavigator() {
  const {isEntitled} = useEntitlement();
  return (
    <>
      <BackgroundTasks />
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Paywall" component={PaywallRoute} options={FORM_OPTIONS} />
        {STACK_ROUTES.map(({name, component, isForm, isPaid}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={isPaid && !isEntitled ? LockedRoute : component}
            options={isForm ? FORM_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
    </>
  );
}

/** Stands in the place of a paid screen, which appears as soon as the purchase succeeds. */
function LockedRoute({navigation}) {
  return <PaywallScreen onClose={navigation.goBack} />;
}

function PaywallRoute({navigation}) {
  const {isEntitled, entitlement} = useEntitlement();
  // A rider on trial opens the Paywall to subscribe, so only a change closes it.
  const unlockedState = isEntitled ? entitlement.state : null;
  const [initialState] = useState(unlockedState);

  useEffect(() => {
    if (unlockedState && unlockedState !== initialState) {
      navigation.goBack();
    }
  }, [unlockedState, initialState, navigation]);

  return <PaywallScreen onClose={navigation.goBack} />;
}
