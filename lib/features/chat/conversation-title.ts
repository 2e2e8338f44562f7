const DERIVED_TITLE_LENGTH = 60;

/** The start of `text` on one line. It is cut between code points, so no emoji is halved. */
export function deriveTitle(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  const title = codePoints.slice(0, DERIVED_TITLE_LENGTH).join('').trim();
  return codePoints.length > DERIVED_TITLE_LENGTH ? `${title}…` : title;
}
