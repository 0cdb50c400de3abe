import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { FieldProblem } from '../../components/forms/text-field';
import type { PhotoUpload } from '../../components/forms/use-photo-upload';
import { IconButton } from '../../components/icon-button';
import { Photo } from '../../components/photo';
import { radius, space, themedStyles } from '../../core/theme';
import type { EventValues } from './event-values';

export function CoverField({ upload }: { upload: PhotoUpload }): ReactNode {
  const styles = useStyles();
  const { control } = useFormContext<EventValues>();
  const { field: cover, fieldState } = useController({ control, name: 'coverUrl' });

  return (
    <>
      {cover.value && (
        <View>
          <Photo url={cover.value} alt="Cover photo" style={styles.photo} />
          <IconButton
            kind="floating"
            icon="trash"
            label="Remove cover photo"
            style={styles.remove}
            onPress={() => cover.onChange(null)}
          />
        </View>
      )}
      <Button
        compact
        kind="secondary"
        icon="image"
        label={cover.value ? 'Change cover photo' : 'Add a cover photo'}
        busy={upload.isUploading}
        onPress={upload.pick}
      />
      <FieldProblem problem={fieldState.error?.message} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  photo: {
    width: '100%',
    aspectRatio: 2,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  remove: { position: 'absolute', top: space.sm, right: space.sm },
}));
