import transitNotes from '@/content/en/interpretations/transit-notes.json';
import type { Body } from '@/lib/domain/astrology';

const TRANSIT_NOTES: Record<Body, Record<number, string>> = transitNotes;

/** One line on `body` passing through `house` (1 to 12), counted from the ascendant or the Moon. */
export function getTransitNote(body: Body, house: number): string {
  return TRANSIT_NOTES[body][house];
}
