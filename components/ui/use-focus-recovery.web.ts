import { useEffect } from 'react';

const CONTROL_SELECTOR = '[tabindex="0"]';

function isFocusable(element: HTMLElement): boolean {
  return element.getClientRects().length > 0 && !element.matches(':disabled');
}

function listFocusable(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(isFocusable);
}

/** The controls after `focused` in its screen or dialog, then those before it, nearest first. */
function listNeighbors(focused: HTMLElement): HTMLElement[] {
  const region = focused.closest('main, [role="dialog"]');
  const controls = listFocusable(CONTROL_SELECTOR).filter((control) => region?.contains(control));
  const index = controls.indexOf(focused);
  return [...controls.slice(index + 1), ...controls.slice(0, index).reverse()];
}

/**
 * Browsers drop the keyboard focus when its control is removed, hidden or disabled. This moves it to
 * a neighbour, else to the control focused before, else to the start of the new screen.
 */
export function useFocusRecovery(): void {
  useEffect(() => {
    /** Newest first. Empty while the user is not navigating by keyboard. */
    let focusHistory: HTMLElement[] = [];
    let neighbors: HTMLElement[] = [];

    function recordActivation({ key, target }: KeyboardEvent): void {
      const isActivation = key === 'Enter' || key === ' ';
      if (!isActivation || !(target instanceof HTMLElement) || !target.matches(CONTROL_SELECTOR))
        return;
      focusHistory = [...new Set([target, ...focusHistory])].filter(
        ({ isConnected }) => isConnected,
      );
      neighbors = listNeighbors(target);
    }

    function clearHistory(): void {
      focusHistory = [];
    }

    function recoverFocus(): void {
      if (focusHistory.length === 0 || listFocusable(':focus').length > 0) return;
      const screenControls = listFocusable(`main ${CONTROL_SELECTOR}`);
      [...neighbors, ...focusHistory, ...screenControls]
        .find(isFocusable)
        ?.focus({ preventScroll: true });
    }

    const observer = new MutationObserver(recoverFocus);
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    // Pressable stops the propagation of these events, so the listeners use the capture phase.
    document.addEventListener('keydown', recordActivation, true);
    document.addEventListener('pointerdown', clearHistory, true);
    return () => {
      observer.disconnect();
      document.removeEventListener('keydown', recordActivation, true);
      document.removeEventListener('pointerdown', clearHistory, true);
    };
  }, []);
}
