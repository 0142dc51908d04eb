import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {v4 as createUuid} from 'uuid';
import {toLocalDate} from '../../../domain/dates';
import {buildPlanRequest} from '../../../domain/training/planRequest';
import {buildPlanChanges, hasReplacedKeptWorkout} from '../../../domain/training/trainingPlan';
import {useAccount} from '../useAccount';
import {useRecordMutation} from '../useRecordMutation';

/**
 * A mutation that requests a plan from today on and saves it, with `cancelRequest()`. It awaits
 * `requestConsent` first, unless it is given `{source: 'template'}`, and resolves to `{undo,
 * hasReplacedWorkout}`. A failure saves nothing.
 */
export function useGeneratePlan(requestConsent) {
  const {api, records} = useAccount();
  const controllerRef = useRef(null);
  const savePlan = useRecordMutation((result, snapshot) =>
    buildPlanChanges({...result, snapshot, planId: createUuid(), now: new Date()}),
  );

  const mutation = useMutation({
    async mutationFn({source}) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const {signal} = controllerRef.current;
      if (source !== 'template') {
        await requestConsent({isOptional: true, signal});
      }
      await records.waitUntilFullyLoaded();

      const today = toLocalDate(Date.now());
      const {snapshot} = records.state.getState();
      const request = buildPlanRequest({snapshot, today});
      const response = await api.post('/ai/plan', {body: {...request, source}, signal});
      const undo = await savePlan.mutateAsync({request, response});
      return {undo, hasReplacedWorkout: hasReplacedKeptWorkout({snapshot, response})};
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {...mutation, cancelRequest: () => controllerRef.current?.abort()};
}
