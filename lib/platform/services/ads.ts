import type { ComponentType } from 'react';

/** Renders one banner, or nothing. It has no props, so that screens cannot pass it user data. */
export type AdSlot = ComponentType<Record<string, never>>;

export interface AdServices {
  AdSlot: AdSlot;
}
