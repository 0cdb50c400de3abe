import { usePlans } from '../../core/cache/plans';

export function useWaitingRequestCount(): number {
  return usePlans('upcoming').data?.pages[0]?.waitingRequestCount ?? 0;
}
