import { groupBy } from './group-by';
import { estimateDistanceKm, type Town } from './merge-towns';
import { createNearestTownFinder } from './nearest-towns';

const MIN_OUTLIER_DISTANCE_KM = 500;
/** In multiples of the median distance of a state's towns from its centre. */
const MIN_OUTLIER_DEVIATION = 5;
const NEIGHBOUR_COUNT = 20;

function getMedian(values: number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)];
}

function groupByState(towns: Town[]): Town[][] {
  return [...groupBy(towns, ({ stateCode }) => stateCode).values()];
}

function listOutliers(stateTowns: Town[]): Town[] {
  const centre = {
    latitude: getMedian(stateTowns.map(({ latitude }) => latitude)),
    longitude: getMedian(stateTowns.map(({ longitude }) => longitude)),
  };
  const distances = stateTowns.map((town) => estimateDistanceKm(centre, town));
  const limitKm = Math.max(MIN_OUTLIER_DISTANCE_KM, MIN_OUTLIER_DEVIATION * getMedian(distances));
  return stateTowns.filter((_, index) => distances[index] > limitKm);
}

/**
 * GeoNames files some Chinese towns under a distant province. Each gets the province of its nearest
 * neighbours, or none if they disagree. Outliers of other countries are remote but rightly filed.
 */
export function correctProvinces(towns: Town[]): Town[] {
  const chineseTowns = towns.filter(({ countryCode }) => countryCode === 'CN');
  const outliers = new Set(groupByState(chineseTowns).flatMap(listOutliers));
  const findNearest = createNearestTownFinder(chineseTowns);
  return towns.map((town) => {
    if (!outliers.has(town)) return town;
    const outsiders = findNearest(town, NEIGHBOUR_COUNT).filter(
      ({ stateCode }) => stateCode !== town.stateCode,
    );
    if (outsiders.length <= NEIGHBOUR_COUNT / 2) return town;
    const stateCode = groupByState(outsiders).length === 1 ? outsiders[0].stateCode : '';
    return { ...town, stateCode, districtCode: '' };
  });
}
