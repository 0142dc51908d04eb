import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import {DiscardSheet} from '../ConfirmSheet';

/** Asks before leaving a screen whose form has unsaved changes. A submit handler may leave freely. */
export function DiscardGuard({control}) {
  const navigation = useNavigation();
  const {isDirty, isSubmitting} = useFormState({control});
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty && !isSubmitting, ({data}) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
