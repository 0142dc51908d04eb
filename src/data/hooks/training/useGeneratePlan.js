import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {v4 as createUuid} from 'uuid';
import {toLocalDate} from '../../../domain/dates';
import {buildPlanChanges, buildPlanRequest} from '../../../domain/training/trainingPlan';
import {useAccount} from '../useAccount';
import {useRecordMutation} from '../useRecordMutation';

/**
 * A mutation that requests a plan from today on and saves it, with `cancelRequest()`. It awaits
 * `requestConsent` first, and resolves to an undo function. A failure saves nothing.
 */
export function useGeneratePlan(requestConsent) {
  const {api, records} = useAccount();
  const controllerRef = useRef(null);
  const savePlan = useRecordMutation((result, snapshot) =>
    buildPlanChanges({...result, snapshot, planId: createUuid(), now: new Date()}),
  );

  const mutation = useMutation({
    async mutationFn() {
      controllerRef.current = new AbortController();
      const {signal} = controllerRef.current;
      await requestConsent({isOptional: true, signal});

      const today = toLocalDate(Date.now());
      const {snapshot} = records.state.getState();
      const request = buildPlanRequest({snapshot, today});
      const response = await api.post('/ai/plan', {body: request, signal});
      return savePlan.mutateAsync({request, response});
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {...mutation, cancelRequest: () => controllerRef.current?.abort()};
}
