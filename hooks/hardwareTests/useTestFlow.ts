import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useServices } from '@/contexts/ServicesContext';
import { NO_OBSERVATION, type Observation } from '@/lib/hardwareTests/observation';
import { type TestKind, type TestVerdict, testVerdictSchema } from '@/lib/hardwareTests/testResult';

import { useSaveTestResult } from './useTestResults';

type TestStep = 'instructions' | 'denied' | 'blocked' | 'stage' | 'verdict';

export const DENIAL_VERDICT: TestVerdict = { result: 'skipped', note: 'Camera permission was denied.' };

/** The steps of one test. The form lives here so that a typed note survives a repeat of the test. */
export function useTestFlow(test: TestKind, onPermissionError: () => void) {
  const { hardware } = useServices();
  const [step, setStep] = useState<TestStep>('instructions');
  const [observation, setObservation] = useState(NO_OBSERVATION);
  const form = useForm<TestVerdict>({
    resolver: zodResolver(testVerdictSchema),
    defaultValues: { note: '' },
    mode: 'onChange',
  });
  const denialSave = useSaveTestResult(test);
  const permissionRequest = useMutation({
    mutationFn: () => hardware.requestCameraPermission(),
    onError: onPermissionError,
  });

  function startTest() {
    if (test !== 'flashlight') return setStep('stage');
    permissionRequest.mutate(undefined, {
      onSuccess(permission) {
        if (permission === 'granted') return setStep('stage');
        denialSave.mutate(DENIAL_VERDICT);
        setStep(permission);
      },
    });
  }

  function finishStage(nextObservation: Observation) {
    const isNoteEdited = form.getValues('note') !== observation.summary;
    if (!isNoteEdited) form.setValue('note', nextObservation.summary);
    setObservation(nextObservation);
    setStep('verdict');
  }

  const { result, note } = useWatch({ control: form.control });
  return {
    step,
    observation,
    form,
    denialSave,
    isStarting: permissionRequest.isPending,
    hasUnsavedInput: result !== undefined || note !== observation.summary,
    startTest,
    finishStage,
  };
}
