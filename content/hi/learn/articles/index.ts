import basics from './basics.json';
import calendar from './calendar.json';
import dashas from './dashas.json';
import family from './family.json';
import houses from './houses.json';
import nakshatras from './nakshatras.json';
import planets from './planets.json';
import portrait from './portrait.json';
import returns from './returns.json';
import signs from './signs.json';
import study from './study.json';
import techniques from './techniques.json';
import timing from './timing.json';
import yogaFamilies from './yoga-families.json';

export const ARTICLES = {
  ...basics,
  ...calendar,
  ...dashas,
  ...family,
  ...houses,
  ...nakshatras,
  ...planets,
  ...portrait,
  ...returns,
  ...signs,
  ...study,
  ...techniques,
  ...timing,
  ...yogaFamilies,
};
