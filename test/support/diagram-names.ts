import englishNames from '@/content/en/strings/names.json';
import hindiNames from '@/content/hi/strings/names.json';

function createDiagramNames(catalogue, style) {
  return {
    getBodyAbbreviation: (point) => catalogue[style].abbreviations[point],
    retrogradeMark: catalogue.retrogradeMark,
  };
}

/** Every set of labels that a diagram can show. */
export const DIAGRAM_NAMES = {
  english: createDiagramNames(englishNames, 'english'),
  sanskrit: createDiagramNames(englishNames, 'sanskrit'),
  hindi: createDiagramNames(hindiNames, 'english'),
};
