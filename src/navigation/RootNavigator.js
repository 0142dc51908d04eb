import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useIsTrialOfferClosed} from '../data/hooks/account/useBilling';
import {useIsUpdateRequired} from '../data/hooks/account/useIsUpdateRequired';
import {useEntitlement, useHasBeenEntitled} from '../data/hooks/useEntitlement';
import {useRiderProfile} from '../data/hooks/useRiderProfile';
import {useSession} from '../data/hooks/useSession';
import {useHasRestoredRecords} from '../data/hooks/useSyncStatus';
import {OnboardingFlow} from '../screens/Onboarding/OnboardingFlow';
import {PaywallScreen} from '../screens/Paywall/PaywallScreen';
import {RestoreScreen} from '../screens/Restore/RestoreScreen';
import {LaunchScreen} from '../screens/SignIn/LaunchScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {UpdateScreen} from '../screens/Update/UpdateScreen';
import {useTheme} from '../theme';
import {MainNavigator} from './MainNavigator';

const Stack = createNativeStackNavigator();

/** Shows the stage that the state calls for. Nothing navigates between the stages. */
export function RootNavigator() {
  const {isLoading, account} = useSession();
  const {scheme, colors} = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  if (isLoading) {
    return <LaunchScreen />;
  }
  return (
    <NavigationContainer
      theme={{...baseTheme, colors: {...baseTheme.colors, background: colors.background}}}>
      {account ? (
        <SignedInStages />
      ) : (
        <SingleScreen name="SignIn">
          <SignInScreen />
        </SingleScreen>
      )}
    </NavigationContainer>
  );
}

function SignedInStages() {
  const isUpdateRequired = useIsUpdateRequired();
  const hasRestoredRecords = useHasRestoredRecords();
  const profile = useRiderProfile();
  const {entitlement} = useEntitlement();
  const hasBeenEntitled = useHasBeenEntitled();
  const [isTrialOfferClosed, setIsTrialOfferClosed] = useIsTrialOfferClosed();

  if (isUpdateRequired) {
    return (
      <SingleScreen name="Update">
        <UpdateScreen />
      </SingleScreen>
    );
  }
  if (!hasRestoredRecords || !entitlement) {
    return (
      <SingleScreen name="Restore">
        <RestoreScreen />
      </SingleScreen>
    );
  }
  if (!profile) {
    return <OnboardingFlow />;
  }
  if (!hasBeenEntitled && entitlement.isTrialAvailable && !isTrialOfferClosed) {
    return (
      <SingleScreen name="TrialOffer">
        <PaywallScreen onClose={() => setIsTrialOfferClosed(true)} />
      </SingleScreen>
    );
  }
  return <MainNavigator />;
}

function SingleScreen({name, children}) {
  return (
    <Stack.Navigator screenOptions={{headerShown: false, animation: 'fade'}}>
      <Stack.Screen name={name}>{() => children}</Stack.Screen>
    </Stack.Navigator>
  );
}
