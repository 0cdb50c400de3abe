import { z } from 'zod';
import { meSchema } from './me';
import { photoUrlSchema } from './media';
import type { ErrorKinds, Routes } from './route';

/** A sign with one hand, since the other holds the phone, and a face to make. */
export const poseCodeSchema = z.enum([
  'wave_smile',
  'wave_oh',
  'point_smile',
  'point_oh',
  'ring_smile',
  'ring_oh',
]);
export type PoseCode = z.infer<typeof poseCodeSchema>;

export const verificationRoutes = {
  getPose: {
    method: 'GET',
    path: '/verification/pose',
    summary: 'The pose for this member’s selfie. It changes only after a review',
    access: 'member',
    reply: z.object({ poseCode: poseCodeSchema }),
  },
  requestVerification: {
    method: 'POST',
    path: '/verification',
    summary: 'Sends a selfie in that pose to the moderators',
    access: 'member',
    rate: { count: 10, seconds: 24 * 60 * 60 },
    body: z.object({ selfieUrl: photoUrlSchema }),
    reply: meSchema,
  },
} as const satisfies Routes;

export const verificationErrors = {
  profile_photo_required: { status: 409, message: 'Add a profile photo first.' },
  already_verified: { status: 409, message: 'You’re verified already.' },
} as const satisfies ErrorKinds;
