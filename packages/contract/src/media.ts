import { z } from 'zod';
import { type ErrorKinds, idParamsSchema, type Routes } from './route';

export const PHOTO_LIMITS = {
  bytes: 2 * 1024 * 1024,
  longestSide: 1600,
  /** Larger pictures are refused before they are decoded. */
  pixels: 25_000_000,
} as const;

const photoPurposeSchema = z.enum(['profile', 'cover', 'chat', 'selfie']);
export type PhotoPurpose = z.infer<typeof photoPurposeSchema>;

const photoSizeSchema = z.enum(['full', 'thumbnail']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const photoUrlSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Upload the photo first');

const uploadedPhotoSchema = z.object({
  url: z.string(),
  width: z.number().int(),
  height: z.number().int(),
});
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

export const mediaRoutes = {
  uploadPhoto: {
    method: 'POST',
    path: '/media',
    summary: 'Takes one JPEG of up to 2 MB as the multipart part `file`',
    access: 'account',
    rate: { count: 60, seconds: 10 * 60 },
    query: z.object({ purpose: photoPurposeSchema }),
    reply: uploadedPhotoSchema,
  },
  getPhoto: {
    method: 'GET',
    path: '/media/:id',
    summary: 'A photo, for those who may see what it belongs to',
    access: 'account',
    params: idParamsSchema,
    query: z.object({ size: photoSizeSchema.default('full') }),
    produces: 'image/jpeg',
  },
} as const satisfies Routes;

export const mediaErrors = {
  photo_unreadable: { status: 400, message: 'That photo can’t be read. Try another one.' },
  photo_too_large: { status: 413, message: 'That photo is too large. Try a smaller one.' },
  photo_not_attachable: { status: 400, message: 'That photo can’t be used. Add it again.' },
  photo_storage_unavailable: { status: 503, message: 'We couldn’t save the photo. Try again.' },
} as const satisfies ErrorKinds;
