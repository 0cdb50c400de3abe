export interface TypedDate {
  month: string;
  day: string;
  year: string;
}

/** `YYYY-MM-DD` from what was typed. Whether that day exists is for the schema to say. */
export function toCalendarDate({ year, month, day }: TypedDate): string {
  return [year, month, day].map((part) => part.padStart(2, '0')).join('-');
}
