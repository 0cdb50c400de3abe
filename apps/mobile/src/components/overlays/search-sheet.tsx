import { type ReactNode, useState } from 'react';
import { TextField } from '../forms/text-field';
import { Sheet } from './sheet';

interface SearchProps {
  label: string;
  /** Draws the matches for what has been typed. */
  children: (text: string) => ReactNode;
}

function Search({ label, children }: SearchProps): ReactNode {
  const [text, setText] = useState('');
  return (
    <>
      <TextField
        label={label}
        value={text}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
      />
      {children(text)}
    </>
  );
}

interface Props extends SearchProps {
  title: string;
  onClose: () => void;
}

export function SearchSheet({ title, onClose, ...search }: Props): ReactNode {
  return (
    <Sheet tall title={title} onClose={onClose}>
      <Search {...search} />
    </Sheet>
  );
}
