import {useRef} from 'react';

/**
 * Wraps the async `handler` so that a call is ignored while another is in flight. Disabling its
 * button is not enough: the second press of a double tap can arrive before the next render.
 */
export function useSingleFlight(handler) {
  const isInFlightRef = useRef(false);
  return async () => {
    if (isInFlightRef.current) {
      return;
    }
    isInFlightRef.current = true;
    try {
      await handler();
    } finally {
      isInFlightRef.current = false;
    }
  };
}
