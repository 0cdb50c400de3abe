import { api, type ReplyOf } from '@hereabouts/contract';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryFor, refresh } from '../../core/cache/queries';
import { showDone } from '../../core/toast';

// Other moderators work the same queues, so each is checked whenever it is opened.
const ALWAYS_STALE = { staleTime: 0 };

export function useCases(): UseQueryResult<ReplyOf<typeof api.getCases>> {
  return useQuery({ ...queryFor(api.getCases), ...ALWAYS_STALE });
}

export function useSelfies(): UseQueryResult<ReplyOf<typeof api.getVerifications>> {
  return useQuery({ ...queryFor(api.getVerifications), ...ALWAYS_STALE });
}

export function useSuspensions(q: string): UseQueryResult<ReplyOf<typeof api.getSuspensions>> {
  return useQuery({
    ...queryFor(api.getSuspensions, { query: { q } }),
    ...ALWAYS_STALE,
    placeholderData: keepPreviousData,
  });
}

/** Sends a moderator's decision. A refusal also refreshes the queues, since it means that they moved. */
export function useDecision<Choice>(
  send: (choice: Choice) => Promise<unknown>,
  describeOutcome: (choice: Choice) => string,
): UseMutationResult<unknown, Error, Choice> {
  return useMutation({
    mutationFn: send,
    onSuccess: (_, choice) => showDone(describeOutcome(choice)),
    onSettled: () => refresh(api.getCases, api.getVerifications, api.getSuspensions),
  });
}
