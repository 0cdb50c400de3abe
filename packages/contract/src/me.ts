import { z } from 'zod';
import { categorySchema } from './categories';
import { pointSchema } from './geo';
import { photoUrlSchema } from './media';
import { citySchema } from './places';
import { type ErrorKinds, idSchema, type Routes } from './route';
import { lineSchema, paragraphSchema } from './text';

export const PROFILE_LIMITS = {
  displayName: { min: 2, max: 30 },
  bio: { max: 300 },
  interests: 8,
  photos: 6,
} as const;

export const genderSchema = z.enum(['woman', 'man', 'nonbinary', 'other']);
export type Gender = z.infer<typeof genderSchema>;

/** The signed-in member's own profile. No one else gets this shape. */
export const meSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  displayName: z.string(),
  birthDate: z.iso.date(),
  age: z.number().int(),
  gender: genderSchema.nullable(),
  bio: z.string(),
  photoUrls: z.array(z.string()),
  interests: z.array(categorySchema),
  city: citySchema,
  verification: z.enum(['none', 'pending', 'verified', 'rejected']),
  role: z.enum(['member', 'moderator']),
  isPremium: z.boolean(),
  premiumUntil: z.iso.datetime().nullable(),
  boostedUntil: z.iso.datetime().nullable(),
  hideDistance: z.boolean(),
  sleepMode: z.boolean(),
  emailNotices: z.boolean(),
});
export type Me = z.infer<typeof meSchema>;

function withoutRepeats<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

export const profileFieldsSchema = z.object({
  displayName: lineSchema(PROFILE_LIMITS.displayName),
  gender: genderSchema.nullish(),
  bio: paragraphSchema(PROFILE_LIMITS.bio).optional(),
  interests: z
    .array(categorySchema)
    .overwrite(withoutRepeats)
    .max(PROFILE_LIMITS.interests, `Choose up to ${PROFILE_LIMITS.interests} interests`),
  /** The first is the main photo. */
  photoUrls: z
    .array(photoUrlSchema)
    .overwrite(withoutRepeats)
    .max(PROFILE_LIMITS.photos, `Add up to ${PROFILE_LIMITS.photos} photos`),
  cityId: z.string('Choose your city').min(1, 'Choose your city'),
});

export const newProfileSchema = profileFieldsSchema.extend({
  birthDate: z.iso.date('Enter your birth date'),
});
export type NewProfile = z.infer<typeof newProfileSchema>;

const profileChangesSchema = profileFieldsSchema
  .extend({ hideDistance: z.boolean(), sleepMode: z.boolean(), emailNotices: z.boolean() })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const meRoutes = {
  createProfile: {
    method: 'POST',
    path: '/me',
    summary: 'Finishes onboarding',
    access: 'account',
    body: newProfileSchema,
    reply: meSchema,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in member’s own profile',
    access: 'member',
    reply: meSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Changes the profile or its settings',
    access: 'member',
    body: profileChangesSchema,
    reply: meSchema,
  },
  updateLocation: {
    method: 'PUT',
    path: '/me/location',
    summary: 'Stores the member’s position, snapped to about 500 m, and marks them active',
    access: 'member',
    rate: { count: 30, seconds: 60 },
    body: pointSchema,
  },
  forgetLocation: {
    method: 'DELETE',
    path: '/me/location',
    summary: 'Forgets the member’s position, which takes them out of People',
    access: 'member',
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Deletes the account',
    access: 'session',
  },
} as const satisfies Routes;

export const meErrors = {
  profile_exists: { status: 409, message: 'You already have a profile.' },
} as const satisfies ErrorKinds;
