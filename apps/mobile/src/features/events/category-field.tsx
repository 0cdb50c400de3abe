import { CATEGORIES, CATEGORY_NAMES } from '@hereabouts/contract';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Card, SectionTitle } from '../../components/card';
import { CategoryMark } from '../../components/category';
import { rowStyles } from '../../components/row';
import { Text } from '../../components/text';
import { FieldProblem } from '../../components/text-field';
import { radius, space, themedStyles } from '../../core/theme';
import type { EventValues } from './event-values';

export function CategoryField(): ReactNode {
  const styles = useStyles();
  const { control } = useFormContext<EventValues>();
  const { field, fieldState } = useController({ control, name: 'category' });

  return (
    <View style={styles.field}>
      <SectionTitle>Category</SectionTitle>
      <View role="radiogroup" style={styles.grid}>
        {CATEGORIES.map((category) => {
          const isChosen = field.value === category;
          return (
            <Card
              key={category}
              role="radio"
              aria-checked={isChosen}
              style={[styles.tile, isChosen && styles.chosen]}
              onPress={() => {
                void selectionAsync();
                field.onChange(category);
              }}
            >
              <CategoryMark category={category} size={36} />
              <Text variant="label" tone={isChosen ? 'onFill' : 'text'} style={rowStyles.words}>
                {CATEGORY_NAMES[category]}
              </Text>
            </Card>
          );
        })}
      </View>
      <FieldProblem problem={fieldState.error?.message} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
