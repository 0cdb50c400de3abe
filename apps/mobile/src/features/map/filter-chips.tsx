import { CATEGORIES, type When } from '@hereabouts/contract';
import { memo, type ReactNode, useState } from 'react';
import { CategoryChip } from '../../components/category';
import { Chip, ChipStrip } from '../../components/chip';
import type { IconName } from '../../components/icon';
import { Sheet } from '../../components/overlays/sheet';
import { ChoiceCard } from '../../components/row';
import { toggled } from '../../core/toggled';
import type { Filters } from './filters';

const TIMES: Record<When, { when: When; icon: IconName; title: string; caption: string }> = {
  today: { when: 'today', icon: 'today', title: 'Today', caption: 'Happening now or later today' },
  week: { when: 'week', icon: 'calendar', title: 'This week', caption: 'The next seven days' },
  any: { when: 'any', icon: 'infinite', title: 'Any time', caption: 'Everything that’s planned' },
};

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export const FilterChips = memo(function FilterChips({ filters, onChange }: Props): ReactNode {
  const [isChoosingTime, setIsChoosingTime] = useState(false);

  return (
    <>
      <ChipStrip>
        <Chip
          role="button"
          label={TIMES[filters.when].title}
          selected={filters.when !== 'any'}
          onPress={() => setIsChoosingTime(true)}
        />
        {CATEGORIES.map((category) => (
          <CategoryChip
            key={category}
            category={category}
            selected={filters.categories.includes(category)}
            onPress={() =>
              onChange({ ...filters, categories: toggled(filters.categories, category) })
            }
          />
        ))}
      </ChipStrip>
      {isChoosingTime && (
        <Sheet title="When?" onClose={() => setIsChoosingTime(false)}>
          {Object.values(TIMES).map(({ when, ...words }) => (
            <ChoiceCard
              key={when}
              {...words}
              selected={when === filters.when}
              onPress={() => {
                setIsChoosingTime(false);
                onChange({ ...filters, when });
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
});
