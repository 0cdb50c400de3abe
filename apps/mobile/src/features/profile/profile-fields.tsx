import { PROFILE_LIMITS } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { SectionTitle } from '../../components/card';
import { CityField } from '../../components/forms/city-field';
import { GenderPicker } from '../../components/forms/gender-picker';
import { InterestPicker } from '../../components/forms/interest-picker';
import { FieldProblem, FormField } from '../../components/forms/text-field';
import { PhotoGrid } from './photo-grid';
import type { ProfileValues } from './use-profile-form';

export function ProfileFields({ control }: { control: Control<ProfileValues> }): ReactNode {
  const { field: photos } = useController({ control, name: 'photoUrls' });
  const { field: gender } = useController({ control, name: 'gender' });
  const { field: city } = useController({ control, name: 'city' });
  const interests = useController({ control, name: 'interests' });

  return (
    <>
      <SectionTitle>Photos</SectionTitle>
      <PhotoGrid value={photos.value} onChange={photos.onChange} />
      <FormField
        control={control}
        name="displayName"
        label="Name"
        limit={PROFILE_LIMITS.displayName.max}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="bio"
        label="About you"
        placeholder="What brings you here?"
        limit={PROFILE_LIMITS.bio.max}
        multiline
      />
      <GenderPicker value={gender.value ?? null} onChange={gender.onChange} />
      <View style={{ gap: 6 }}>
        <SectionTitle>{`Interests (up to ${PROFILE_LIMITS.interests})`}</SectionTitle>
        <InterestPicker
          value={interests.field.value}
          onChange={(chosen) => {
            interests.field.onChange(chosen);
            // Tiles never lose focus, and one too many should be flagged at once.
            interests.field.onBlur();
          }}
        />
        <FieldProblem problem={interests.fieldState.error?.message} />
      </View>
      <SectionTitle>City</SectionTitle>
      <CityField value={city.value} onChange={city.onChange} />
    </>
  );
}
