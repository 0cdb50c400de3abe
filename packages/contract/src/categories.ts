import { z } from 'zod';

export const categorySchema = z.enum(
  [
    'socializing',
    'food_drink',
    'active_outdoor',
    'entertainment_culture',
    'travel_exploring',
    'nightlife',
    'health_wellness',
    'ride_sharing',
    'shopping',
    'other',
  ],
  'Choose a category',
);
export type Category = z.infer<typeof categorySchema>;

export const CATEGORIES = categorySchema.options;

export const CATEGORY_NAMES: Record<Category, string> = {
  socializing: 'Socializing',
  food_drink: 'Food & Drink',
  active_outdoor: 'Active & Outdoor',
  entertainment_culture: 'Entertainment & Culture',
  travel_exploring: 'Travel & Exploring',
  nightlife: 'Nightlife',
  health_wellness: 'Health & Wellness',
  ride_sharing: 'Ride Sharing',
  shopping: 'Shopping',
  other: 'Other',
};

/** Categories in a query string, separated by commas. None means no filter. */
export const categoryListSchema = z
  .string()
  .default('')
  .transform((text) => text.split(',').filter(Boolean))
  .pipe(z.array(categorySchema));
