import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {CodedError} from '../../../domain/CodedError';
import {convertEstimateItem} from '../../../domain/food/foods';
import {useAccount} from '../useAccount';
import {useServices} from '../useServices';

/**
 * A mutation that takes `{photo}` or `{text}` and resolves to items, with `cancelRequest()`. It
 * awaits `requestConsent` and saves nothing. `photo` is a FormData file: `{uri, name, type}`.
 */
export function useMealEstimate(requestConsent) {
  const {api} = useAccount();
  const {camera} = useServices();
  const controllerRef = useRef(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      controllerRef.current?.abort();
    };
  }, []);

  const mutation = useMutation({
    async mutationFn(parts) {
      controllerRef.current = new AbortController();
      const {signal} = controllerRef.current;
      if (!(await requestConsent({signal}))) {
        throw new CodedError({code: 'cancelled', message: 'Model consent was declined'});
      }
      const body = new FormData();
      Object.entries(parts).forEach(([name, value]) => body.append(name, value));
      const {items} = await api.post('/ai/meal', {body, signal});
      return items.map(convertEstimateItem);
    },
  });

  // The file is needed for as long as the request can be retried or its estimate is reviewed.
  const photo = mutation.variables?.photo;
  useEffect(() => {
    if (!photo) {
      return undefined;
    }
    return () => {
      camera.deletePhoto(photo).catch(console.error);
    };
  }, [camera, photo]);

  // The camera or the photo library can return its file after the screen has closed.
  const mutate = parts => {
    if (isMountedRef.current) {
      mutation.mutate(parts);
    } else if (parts.photo) {
      camera.deletePhoto(parts.photo).catch(console.error);
    }
  };
  const cancelRequest = () => controllerRef.current?.abort();
  const error = mutation.error?.code === 'cancelled' ? null : mutation.error;
  return {...mutation, mutate, error, cancelRequest};
}
