import {useMutation} from '@tanstack/react-query';
import {useServices} from './useServices';

/** A mutation that opens the share sheet with a text. */
export function useShareText() {
  const {share} = useServices();
  return useMutation({mutationFn: text => share.shareText(text.replaceAll('\u00A0', ' '))});
}
