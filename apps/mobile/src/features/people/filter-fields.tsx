import { PEOPLE_LIMITS } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/button';
import { InterestPicker } from '../../components/forms/interest-picker';
import { Text } from '../../components/text';
import { useMe } from '../../core/session/session-state';
import { describeAge, type PeopleFilters } from './filters';
import { SliderField } from './slider-field';

interface Props {
  value: PeopleFilters;
  onChange: (changes: Partial<PeopleFilters>) => void;
}

export function DistanceFields({ value, onChange }: Props): ReactNode {
  return (
    <SliderField
      label="Up to"
      range={PEOPLE_LIMITS.distanceKm}
      value={value.distanceKm}
      reading={`${value.distanceKm} km`}
      onChange={(distanceKm) => onChange({ distanceKm })}
    />
  );
}

/** Either end pushes the other along, so the range is never upside down. */
export function AgeFields({ value, onChange }: Props): ReactNode {
  return (
    <>
      <SliderField
        label="Youngest"
        range={PEOPLE_LIMITS.age}
        value={value.minAge}
        reading={String(value.minAge)}
        onChange={(minAge) => onChange({ minAge, maxAge: Math.max(minAge, value.maxAge) })}
      />
      <SliderField
        label="Oldest"
        range={PEOPLE_LIMITS.age}
        value={value.maxAge}
        reading={describeAge(value.maxAge)}
        onChange={(maxAge) => onChange({ maxAge, minAge: Math.min(maxAge, value.minAge) })}
      />
    </>
  );
}

export function InterestFields({ value, onChange }: Props): ReactNode {
  const me = useMe();
  return (
    <View>
      <Text tone="muted">Show people who like any of these.</Text>
      <View style={styles.shortcuts}>
        <TextButton
          label="Same as mine"
          disabled={me.interests.length === 0}
          onPress={() => onChange({ interests: me.interests })}
        />
        <TextButton
          label="Clear"
          disabled={value.interests.length === 0}
          onPress={() => onChange({ interests: [] })}
        />
      </View>
      <InterestPicker value={value.interests} onChange={(interests) => onChange({ interests })} />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', justifyContent: 'space-between' },
});
