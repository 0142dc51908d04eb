import {useContext, useEffect, useImperativeHandle, useRef} from 'react';
import {TextInput} from 'react-native';
import {useTheme} from '../../theme';
import {FormScrollContext} from './FormScrollView';

/** A TextInput that its FormScrollView shows while it `isFocused`, and again when it `hasError`. */
export function FormTextInput({ref, isFocused, hasError, ...props}) {
  const {scheme} = useTheme();
  const {scrollToView, focusedInputRef} = useContext(FormScrollContext);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    focusedInputRef.current = inputRef.current;
    scrollToView(inputRef.current);
    return () => {
      focusedInputRef.current = null;
    };
  }, [isFocused, hasError, focusedInputRef, scrollToView]);

  return (
    <TextInput
      ref={inputRef}
      keyboardAppearance={scheme}
      // An iOS number pad has a Done key only if the input has a returnKeyType.
      returnKeyType={props.multiline ? undefined : 'done'}
      {...props}
    />
  );
}
