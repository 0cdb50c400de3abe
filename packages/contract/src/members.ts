import { z } from 'zod';
import { idSchema } from './route';

/** A member wherever one is named: as a host, guest, sender or friend. */
export const memberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  verified: z.boolean(),
  /** The account is gone: the name reads "Deleted user" and there is no profile to open. */
  deleted: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const MIN_AGE = 18;
const MAX_AGE = 120;

/** Whole years since a `YYYY-MM-DD` birth date, by the UTC calendar. */
export function ageAt(birthDate: string, now: Date): number {
  const today = now.toISOString().slice(0, 10);
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hadBirthday = today.slice(5) >= birthDate.slice(5);
  return hadBirthday ? years : years - 1;
}

export function birthDateProblem(birthDate: string, now: Date): string | null {
  const age = ageAt(birthDate, now);
  if (age < MIN_AGE) return `You must be ${MIN_AGE} or older`;
  if (age > MAX_AGE) return 'Check the year of your birth date';
  return null;
}
