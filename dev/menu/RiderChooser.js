import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {ErrorBanner} from '../../src/components/Banner';
import {Button} from '../../src/components/Button';
import {FieldFrame} from '../../src/components/form/FieldFrame';
import {InputBox} from '../../src/components/form/InputBox';
import {ListRow} from '../../src/components/ListRow';
import {Sheet} from '../../src/components/Sheet';
import {Spinner} from '../../src/components/Spinner';
import {seedSampleRider} from '../seedSampleRider';

/** Replaces the Apple or Google account sheet. */
export function RiderChooser({apiUrl, onChoose}) {
  const [riderName, setRiderName] = useState('');
  const [seeding, setSeeding] = useState({isPending: false});

  const chooseSampleRider = () => {
    setSeeding({isPending: true});
    seedSampleRider(apiUrl).then(onChoose, error => setSeeding({isPending: false, error}));
  };

  return (
    <Sheet overline="Development" title="Choose a test rider" onClose={() => onChoose(null)}>
      <ListRow
        icon={UserPlus}
        title="New rider"
        subtitle="An empty account, from Onboarding"
        onPress={() => onChoose(`new-${createUuid()}`)}
      />
      <ListRow
        icon={CalendarDays}
        color="ride"
        title="Sample rider"
        subtitle="Subscribed, with 90 days of history"
        disabled={seeding.isPending}
        trailing={seeding.isPending ? <Spinner /> : undefined}
        onPress={chooseSampleRider}
      />
      <ErrorBanner error={seeding.error} />
      <FieldFrame label="Named rider" hint="The same account on any device">
        <InputBox
          label="Rider name"
          autoCapitalize="none"
          value={riderName}
          onChangeText={setRiderName}
        />
      </FieldFrame>
      <Button
        variant="secondary"
        label="Sign in by name"
        isDisabled={!riderName.trim()}
        onPress={() => onChoose(riderName.trim())}
      />
    </Sheet>
  );
}
