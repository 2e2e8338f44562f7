import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

const FOCUS_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function moveFocus(choice: HTMLElement, step: number): void {
  const group = choice.closest('[role="radiogroup"], [role="tablist"]');
  const choices = [...(group?.querySelectorAll<HTMLElement>('[role="radio"], [role="tab"]') ?? [])];
  choices.at((choices.indexOf(choice) + step) % choices.length)?.focus();
}

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const step = FOCUS_STEPS[event.key];
  // Alt or Command with an arrow is the browser's Back and Forward.
  if (event.altKey || event.metaKey || (step === undefined && event.key !== ' ')) return;

  event.preventDefault();
  if (step === undefined) event.currentTarget.click();
  else moveFocus(event.currentTarget, step);
}

const KEYBOARD_PROPS = { onKeyDown: handleKeyDown };

/** Space selects and the arrows move focus. react-native-web handles only Enter for these roles. */
export function ChoicePressable(props: PressableProps): ReactElement {
  return <Pressable {...KEYBOARD_PROPS} {...props} />;
}
