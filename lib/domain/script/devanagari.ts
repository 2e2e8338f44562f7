/** Consonants joined by viramas, or any one character, with the marks that follow. */
const CLUSTER_PATTERN = /(?:[क-ह]\u093c?\u094d(?=[क-ह]))*.[\u0900-\u0903\u093c\u093e-\u094d]*/gu;

/** The units that are drawn as one: प्रिया gives प्रि and या. Hermes has no `Intl.Segmenter`. */
export function splitClusters(text: string): string[] {
  return text.match(CLUSTER_PATTERN) ?? [];
}
