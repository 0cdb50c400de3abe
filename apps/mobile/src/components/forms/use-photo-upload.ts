import type { PhotoPurpose } from '@hereabouts/contract';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { describeError } from '../../core/server/failure';
import { uploadPhoto } from '../../core/server/http';
import type { LocalPhoto } from '../../device/photos';
import { pickPhoto } from './pick-photo';

const PHOTO_UPLOAD = { mutationKey: ['photo-upload'] };

/** A form must not be saved while its photo is still on the way. */
export function useIsUploadingPhoto(): boolean {
  return useIsMutating(PHOTO_UPLOAD) > 0;
}

export interface PhotoUpload {
  pick: () => Promise<void>;
  isUploading: boolean;
  problem: string | undefined;
  retry: () => void;
}

/** Picks a photo for a form and uploads it at once. A failed one is kept for Retry. */
export function usePhotoUpload(
  purpose: PhotoPurpose,
  onUploaded: (url: string) => void,
): PhotoUpload {
  const { mutate, variables, error, isPending } = useMutation({
    ...PHOTO_UPLOAD,
    mutationFn: (photo: LocalPhoto) => uploadPhoto(photo.uri, purpose),
    onSuccess: ({ url }) => onUploaded(url),
    // The problem is shown beside the photo, so no toast is needed.
    onError: () => undefined,
  });

  return {
    async pick() {
      const photo = await pickPhoto();
      if (photo) mutate(photo);
    },
    isUploading: isPending,
    problem: error ? describeError(error) : undefined,
    retry: () => variables && mutate(variables),
  };
}
