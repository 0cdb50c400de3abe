import type { Place, Point } from '@hereabouts/contract';
import { type ReactNode, useState } from 'react';
import { PlaceResults } from '../../components/place-results';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';

interface SearchProps {
  near: Point;
  onChoose: (place: Place) => void;
}

function PlaceSearch(props: SearchProps): ReactNode {
  const [text, setText] = useState('');
  return (
    <>
      <TextField
        label="City or place"
        value={text}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
      />
      <PlaceResults text={text} {...props} />
    </>
  );
}

export function PlaceSearchSheet({
  onClose,
  ...search
}: SearchProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet tall title="Find a place" onClose={onClose}>
      <PlaceSearch {...search} />
    </Sheet>
  );
}
