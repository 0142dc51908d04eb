import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {v4 as createUuid} from 'uuid';
import {toLocalDate} from '../../../domain/dates';
import {getTrainingDay} from '../../../domain/training/trainingDays';
import {buildPlanChanges, buildPlanRequest} from '../../../domain/training/trainingPlan';
import {isProgressValid} from '../../../domain/training/workoutProgress';
import {loadWorkoutProgress} from '../../account/workoutProgressStorage';
import {useAccount} from '../useAccount';
import {useRecordMutation} from '../useRecordMutation';

/**
 * A mutation that requests a plan from today on and saves it, with `cancelRequest()`. It awaits
 * `requestConsent` first, and resolves to an undo function. A failure saves nothing.
 */
export function useGeneratePlan(requestConsent) {
  const {api, records, deviceStorage} = useAccount();
  const controllerRef = useRef(null);
  const savePlan = useRecordMutation((result, snapshot) =>
    buildPlanChanges({...result, snapshot, planId: createUuid(), now: new Date()}),
  );

  async function checkWorkoutStarted(date) {
    const progress = await loadWorkoutProgress(deviceStorage, date);
    const {snapshot} = records.state.getState();
    return isProgressValid(progress, getTrainingDay(snapshot, date).workout);
  }

  const mutation = useMutation({
    async mutationFn() {
      controllerRef.current = new AbortController();
      const {signal} = controllerRef.current;
      await requestConsent({isOptional: true, signal});

      const today = toLocalDate(Date.now());
      const isWorkoutStarted = await checkWorkoutStarted(today);
      const {snapshot} = records.state.getState();
      const request = buildPlanRequest({snapshot, today, isWorkoutStarted});
      const response = await api.post('/ai/plan', {body: request, signal});
      // The rider can start today's workout while the request is pending.
      return savePlan.mutateAsync({
        request,
        response,
        isWorkoutStarted: await checkWorkoutStarted(today),
      });
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {...mutation, cancelRequest: () => controllerRef.current?.abort()};
}
