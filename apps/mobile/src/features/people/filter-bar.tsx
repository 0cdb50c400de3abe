import { type ReactNode, useState } from 'react';
import { Button } from '../../components/button';
import { Chip, ChipStrip } from '../../components/chip';
import { Sheet } from '../../components/overlays/sheet';
import { AgeFields, DistanceFields, InterestFields } from './filter-fields';
import { describeAges, describeInterests, limitsAge } from './filters';
import { usePeopleFilters } from './use-people';

const FIELDS = { Distance: DistanceFields, Age: AgeFields, Interests: InterestFields };
type FilterName = keyof typeof FIELDS;

/** The choice is applied as the sheet closes, so that dragging a slider costs one search. */
function FilterSheet({ name, onClose }: { name: FilterName; onClose: () => void }): ReactNode {
  const [draft, setDraft] = useState(usePeopleFilters());
  const Fields = FIELDS[name];

  function apply(): void {
    usePeopleFilters.setState(draft);
    onClose();
  }

  return (
    <Sheet title={name} onClose={apply}>
      <Fields value={draft} onChange={(changes) => setDraft({ ...draft, ...changes })} />
      <Button label="Show people" onPress={apply} />
    </Sheet>
  );
}

export function FilterBar(): ReactNode {
  const filters = usePeopleFilters();
  const [open, setOpen] = useState<FilterName | null>(null);

  return (
    <>
      <ChipStrip>
        <Chip
          role="button"
          label={`Within ${filters.distanceKm} km`}
          selected
          onPress={() => setOpen('Distance')}
        />
        <Chip
          role="button"
          label={describeAges(filters)}
          selected={limitsAge(filters)}
          onPress={() => setOpen('Age')}
        />
        <Chip
          role="button"
          label={describeInterests(filters)}
          selected={filters.interests.length > 0}
          onPress={() => setOpen('Interests')}
        />
      </ChipStrip>
      {open && <FilterSheet name={open} onClose={() => setOpen(null)} />}
    </>
  );
}
