import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { CORNER_RADII, FONT_SIZES, SPACING } from './tokens';

const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(CORNER_RADII), spacing: Object.keys(SPACING) },
    classGroups: { 'font-size': [{ text: Object.keys(FONT_SIZES) }] },
  },
});

/** Joins class names; a later class overrides an earlier one that sets the same property. */
export function mergeClasses(...classes: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classes));
}
