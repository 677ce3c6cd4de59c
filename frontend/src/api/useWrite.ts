import type { RouteInput, RouteName, RouteReply } from '@sales-dashboard/contract/routes/index';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { showFailure } from '@/components/toast';
import { useCompany } from '@/session/hooks';
import { request } from './client';
import { Refused } from './errors';
import { refreshCompany } from './refresh';

export interface WriteOutcomes<Result> {
  onDone?(result: Result): void;
  /** Shows the server's field errors, and says whether it had a place for them. */
  onFieldErrors?(fields: Record<string, string>): boolean;
}

export interface Action<Input> {
  /** Does nothing while an earlier call is under way, so a double tap acts once. */
  run(input: Input): void;
  running: boolean;
}

/** Something that the user asks for. A failure shows a toast with Retry, and nothing is queued. */
export function useAction<Input, Result>(
  act: (input: Input) => Promise<Result>,
  { onDone, onFieldErrors }: WriteOutcomes<Result> = {},
): Action<Input> {
  const { mutate, isPending } = useMutation({ mutationFn: act });
  const underWay = useRef(false);

  function run(input: Input): void {
    if (underWay.current) return;
    underWay.current = true;
    mutate(input, {
      onSettled: () => (underWay.current = false),
      onSuccess: (result) => onDone?.(result),
      onError(error) {
        const fields = error instanceof Refused ? error.problem.fields : undefined;
        if (!fields || !onFieldErrors?.(fields)) showFailure(error, () => run(input));
      },
    });
  }
  return { run, running: isPending };
}

/** Changes the active company's data, then refreshes what is on screen. */
export function useWrite<Name extends RouteName>(
  name: Name,
  outcomes: WriteOutcomes<RouteReply<Name>> = {},
): Action<RouteInput<Name>> {
  const companyId = useCompany().id;
  return useAction((input: RouteInput<Name>) => request(name, { ...input, companyId }), {
    ...outcomes,
    onDone(reply) {
      outcomes.onDone?.(reply);
      // A moment later, so that a screen which `onDone` closes does not refetch what was just deleted.
      setTimeout(() => void refreshCompany(companyId, 'own change'), 50);
    },
  });
}
