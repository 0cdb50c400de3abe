import type { Plan } from '../../device/billing';

export const PLAN_NAMES: Record<Plan['period'], string> = { month: 'Monthly', year: 'Yearly' };

/** "$9.99 a month". */
export function describePrice({ price, currency, period }: Plan): string {
  return `${price.toLocaleString(undefined, { style: 'currency', currency })} a ${period}`;
}

/** "Save 49%" for a yearly plan that beats twelve monthly payments. It never rounds up. */
export function describeSaving(plan: Plan, plans: Plan[]): string | null {
  const monthly = plans.find(({ period }) => period === 'month');
  if (!monthly || plan.period !== 'year') return null;
  const percent = Math.floor(100 - (100 * plan.price) / (12 * monthly.price));
  return percent > 0 ? `Save ${percent}%` : null;
}
