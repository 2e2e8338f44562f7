/** Phones move the focus themselves when the focused view disappears. */
export function useFocusRecovery(): void {}
