import calendar from './calendar.json';
import concepts from './concepts.json';
import family from './family.json';
import occasions from './occasions.json';
import portrait from './portrait.json';
import returns from './returns.json';
import study from './study.json';
import subjects from './subjects.json';
import timing from './timing.json';
import yogaFamilies from './yoga-families.json';

export const GLOSSARY = {
  ...calendar,
  ...concepts,
  ...family,
  ...occasions,
  ...portrait,
  ...returns,
  ...study,
  ...subjects,
  ...timing,
  ...yogaFamilies,
};
