import Flag from 'lucide-react-native/icons/flag';
import Mountain from 'lucide-react-native/icons/mountain';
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
import {ENDURO_RIDER} from '../sampleRiders/enduroRider';
import {MOTOCROSS_RACER} from '../sampleRiders/motocrossRacer';
import {seedSampleRider} from '../seedSampleRider';

const SAMPLE_ROWS = [
  {sampleRider: ENDURO_RIDER, icon: Mountain},
  {sampleRider: MOTOCROSS_RACER, icon: Flag},
];

/** Replaces the Apple or Google account sheet. */
export function RiderChooser({apiUrl, onChoose}) {
  const [riderName, setRiderName] = useState('');
  const [seeding, setSeeding] = useState({});

  const chooseSampleRider = sampleRider => {
    setSeeding({sampleRider});
    seedSampleRider(apiUrl, sampleRider).then(onChoose, error => setSeeding({error}));
  };

  return (
    <Sheet overline="Development" title="Choose a test rider" onClose={() => onChoose(null)}>
      <ListRow
        icon={UserPlus}
        title="New rider"
        subtitle="An empty account, from Onboarding"
        onPress={() => onChoose(`new-${createUuid()}`)}
      />
      {SAMPLE_ROWS.map(({sampleRider, icon}) => (
        <ListRow
          key={sampleRider.id}
          icon={icon}
          color="ride"
          title={sampleRider.title}
          subtitle={sampleRider.subtitle}
          disabled={Boolean(seeding.sampleRider)}
          trailing={seeding.sampleRider === sampleRider ? <Spinner /> : undefined}
          onPress={() => chooseSampleRider(sampleRider)}
        />
      ))}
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
