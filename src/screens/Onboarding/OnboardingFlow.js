import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {FormProvider, useForm} from 'react-hook-form';
import {SWEAT_RATE_PRESETS_LPH} from '../../components/profile/RoutineFields';
import {STACK_OPTIONS} from '../../components/stackOptions';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {ThemeScope} from '../../theme';
import {OnboardingStep} from './OnboardingStep';

const Stack = createNativeStackNavigator();

const DEFAULT_PROFILE = {
  sweatRateLph: SWEAT_RATE_PRESETS_LPH.unknown,
  trainDaysPerWeek: 4,
  morningTime: '07:00',
  eveningTime: '20:00',
};

/** One form across a stack of steps, so that the system's back gesture keeps the answers. */
export function OnboardingFlow() {
  const units = useUnits();
  const form = useForm({defaultValues: {...DEFAULT_PROFILE, unitSystem: units.system}});
  return (
    <ThemeScope scheme="dark">
      <FormProvider {...form}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen
            name="OnboardingStep"
            component={OnboardingStep}
            initialParams={{stepIndex: 0}}
          />
        </Stack.Navigator>
      </FormProvider>
    </ThemeScope>
  );
}
