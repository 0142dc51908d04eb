import {useState} from 'react';
import {DiscardSheet} from './ConfirmSheet';
import {SheetFrame} from './SheetFrame';

/** A bottom sheet, open while mounted. With `isDirty`, closing it asks first. */
export function Sheet({isDirty, onClose, children, ...frameProps}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <SheetFrame {...frameProps} onClose={() => (isDirty ? setIsConfirming(true) : onClose())}>
      {children}
      {isConfirming ? (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />
      ) : null}
    </SheetFrame>
  );
}
