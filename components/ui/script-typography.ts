import { createContext, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

import type { Script } from '@/content/languages';
import { containsDevanagari } from '@/lib/contract/search-text';

/** The script of the chosen language. */
export const ScriptContext = createContext<Script>('latin');

/** Tailwind generates only the classes that appear whole in the source. */
const DEVANAGARI_SIZE_CLASSES: Partial<Record<string, string>> = {
  'text-caption': 'text-devanagari-caption',
  'text-body': 'text-devanagari-body',
  'text-prose': 'text-devanagari-prose',
  'text-heading': 'text-devanagari-heading',
  'text-title': 'text-devanagari-title',
  'text-display': 'text-devanagari-display',
  'text-[12px]': 'text-[13px] leading-[21px]',
  'text-[16px]': 'text-[16px] leading-[26px]',
  'text-[20px]': 'text-[20px] leading-[32px]',
};
/** Letter spacing breaks Devanagari's headline, and a tight line clips its vowel marks. */
const LATIN_ONLY_CLASS_PATTERN = /^(uppercase$|tracking-|leading-)/;

function rendersDevanagari(node: ReactNode): boolean {
  if (typeof node === 'string') return containsDevanagari(node);
  if (Array.isArray(node)) return node.some(rendersDevanagari);
  return isValidElement<PropsWithChildren>(node) && rendersDevanagari(node.props.children);
}

/**
 * Devanagari gets its own measures in any language. In a language of that script, so do digits and
 * Latin words, to align with their neighbours, unless `classes` fixes their line height.
 */
export function adaptClassesToScript(classes: string, content: ReactNode, script: Script): string {
  const followsLanguage = script === 'devanagari' && !classes.includes('leading-');
  if (!followsLanguage && !rendersDevanagari(content)) return classes;
  return classes
    .split(' ')
    .filter((name) => !LATIN_ONLY_CLASS_PATTERN.test(name))
    .map((name) => DEVANAGARI_SIZE_CLASSES[name] ?? name)
    .join(' ');
}
