import type { ReactElement, ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from '../button';
import type { IconName } from '../icon';
import { Row } from '../row';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { Sheet } from './sheet';

interface Prompt {
  id: number;
  title?: string;
  content: ReactNode;
  dismiss: () => void;
}

const usePrompt = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));
let promptCount = 0;

/** Shows a sheet and resolves with its answer, or with null when it is dismissed. */
function prompt<Answer>(
  title: string | undefined,
  render: (answer: (value: Answer | null) => void) => ReactNode,
): Promise<Answer | null> {
  dismissPrompt();

  return new Promise((resolve) => {
    function answer(value: Answer | null): void {
      usePrompt.setState({ prompt: null });
      resolve(value);
    }
    const dismiss = (): void => answer(null);
    usePrompt.setState({ prompt: { id: ++promptCount, title, content: render(answer), dismiss } });
  });
}

export interface MenuItem {
  icon: IconName;
  title: string;
  caption?: string;
  danger?: boolean;
}

/** A title, or a view of the thing that the menu is about. */
type Heading = string | ReactElement;

/** A menu. It resolves with the chosen item. */
export function choose<Item extends MenuItem>(
  items: Item[],
  heading?: Heading,
): Promise<Item | null> {
  const isTitle = typeof heading === 'string';
  return prompt<Item>(isTitle ? heading : undefined, (answer) => (
    <>
      {!isTitle && heading}
      {items.map((item) => (
        <Tappable key={item.title} onPress={() => answer(item)}>
          <Row icon={item.icon} title={item.title} caption={item.caption} danger={item.danger} />
        </Tappable>
      ))}
    </>
  ));
}

export interface MenuAction extends MenuItem {
  run: () => unknown;
}

/** A menu that runs the chosen action. Entries that are `false` are left out. */
export async function showMenu(actions: (MenuAction | false)[], heading?: Heading): Promise<void> {
  const offered = actions.filter((action) => action !== false);
  (await choose(offered, heading))?.run();
}

interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Asks before a destructive step. */
export async function confirm(question: Question): Promise<boolean> {
  const { title, body, confirmLabel, cancelLabel = 'Cancel' } = question;
  const answered = await prompt<true>(title, (answer) => (
    <>
      <Text tone="muted">{body}</Text>
      <Button kind="danger" label={confirmLabel} onPress={() => answer(true)} />
      <Button kind="secondary" label={cancelLabel} onPress={() => answer(null)} />
    </>
  ));
  return answered === true;
}

export function dismissPrompt(): void {
  usePrompt.getState().prompt?.dismiss();
}

export function PromptHost(): ReactNode {
  const { prompt: shown } = usePrompt();
  if (!shown) return null;
  return (
    <Sheet key={shown.id} title={shown.title} onClose={shown.dismiss}>
      {shown.content}
    </Sheet>
  );
}
