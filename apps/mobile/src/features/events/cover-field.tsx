import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { Photo } from '../../components/photo';
import { FieldProblem } from '../../components/text-field';
import { radius, space, themedStyles } from '../../core/theme';
import type { EventValues } from './event-values';
import type { CoverUpload } from './use-event-form';

export function CoverField({ upload }: { upload: CoverUpload }): ReactNode {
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

export function CoverUploadProblem({ upload }: { upload: CoverUpload }): ReactNode {
  if (!upload.problem) return null;
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      message={`The cover photo wasn’t added. ${upload.problem}`}
      action={{ label: 'Retry', onPress: upload.retry }}
    />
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
