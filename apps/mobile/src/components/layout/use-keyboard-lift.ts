import { useEffect, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** The height that the keyboard is heading for. One that was open before mounting does not count. */
export function useKeyboardLift(): number {
  const [lift, setLift] = useState(0);

  useEffect(() => {
    const showing = KeyboardEvents.addListener('keyboardWillShow', ({ height }) => setLift(height));
    const hiding = KeyboardEvents.addListener('keyboardWillHide', () => setLift(0));
    return () => {
      showing.remove();
      hiding.remove();
    };
  }, []);

  return lift;
}
