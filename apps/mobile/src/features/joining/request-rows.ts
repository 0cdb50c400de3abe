import type { JoinRequest } from '@hereabouts/contract';

export type Answer = 'approved' | 'declined';

export interface RequestRow extends JoinRequest {
  answer?: Answer;
}

/**
 * An answered request keeps its place among those that wait. If the next one slid under the thumb,
 * a double tap on Approve would give a stranger the address.
 */
export function toRequestRows(waiting: JoinRequest[], answered: RequestRow[]): RequestRow[] {
  const byMember = new Map([...waiting, ...answered].map((row) => [row.member.id, row]));
  const placeOf = ({ requestedAt, member }: RequestRow): string => requestedAt + member.id;
  return [...byMember.values()].sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1));
}
