import fc from 'fast-check';

import { BODIES } from '@/lib/domain/astrology/zodiac';
import {
  createSquare,
  drawHouse,
  getHouseGeometry,
  groupIntoHouses,
  placeLabels,
} from '@/lib/domain/diagram';
import { ALL_HOUSES, buildStellium, findCollisions } from '@/test/support/diagram-collisions';
import { DIAGRAM_NAMES } from '@/test/support/diagram-names';

const ALL_MARKS = { retrograde: true, uncertain: true };

/** Lays out the labels of the first house of `content` in the shape of `house`. */
function layOutInHouse(content, { house, style, fontScale, names = DIAGRAM_NAMES.english }) {
  const [{ labels }] = groupIntoHouses(content, names);
  const geometry = getHouseGeometry({ house, sign: house - 1 }, style, fontScale);
  const placedLabels = placeLabels(labels, geometry, fontScale);
  const boxes = [
    {
      text: 'sign number',
      ...createSquare(geometry.signNumberCenter, 1.15 * geometry.signNumberFontSize),
    },
    ...placedLabels.map(({ label, box }) => ({ text: label.text, ...box })),
  ];
  return { collisions: findCollisions(boxes, style), fontSize: placedLabels[0].fontSize };
}

const CROWDED_HOUSES = [
  {
    name: 'the ascendant and eight bodies',
    content: { ascendant: { sign: 0 }, bodies: buildStellium(0) },
    minFontSize: 11,
  },
  {
    name: 'the ascendant and eight bodies with every mark',
    content: { ascendant: { sign: 0, uncertain: true }, bodies: buildStellium(0, ALL_MARKS) },
    minFontSize: 9,
  },
  {
    name: 'the ascendant, eight bodies and eight transits',
    content: { ascendant: { sign: 0 }, bodies: buildStellium(0), transits: buildStellium(0) },
    minFontSize: 9,
  },
  {
    name: 'the ascendant, eight bodies and eight transits with every mark',
    content: {
      ascendant: { sign: 0, uncertain: true },
      bodies: buildStellium(0, ALL_MARKS),
      transits: buildStellium(0, ALL_MARKS),
    },
    minFontSize: 7,
  },
  {
    name: 'the ascendant and nine bodies with every mark, as in the Hora,',
    content: {
      ascendant: { sign: 0, uncertain: true },
      bodies: BODIES.map((body) => ({ body, sign: 0, ...ALL_MARKS })),
    },
    minFontSize: 9,
  },
  {
    name: 'the ascendant, eight bodies and nine transits',
    content: {
      ascendant: { sign: 0 },
      bodies: buildStellium(0),
      transits: BODIES.map((body) => ({ body, sign: 0 })),
    },
    minFontSize: 8,
  },
];

describe.each(['north', 'south'])('the %s style', (style) => {
  describe.each(CROWDED_HOUSES)('$name', ({ content, minFontSize }) => {
    const layouts = Object.values(DIAGRAM_NAMES).flatMap((names) =>
      ALL_HOUSES.map((house) => layOutInHouse(content, { house, style, names })),
    );

    test('fit each house with no overlap or line crossing', () => {
      expect(layouts.flatMap((layout) => layout.collisions)).toEqual([]);
    });

    test(`are at least ${minFontSize} points on a 320-point screen`, () => {
      expect(Math.min(...layouts.map((layout) => layout.fontSize))).toBeGreaterThanOrEqual(
        minFontSize,
      );
    });
  });

  test('any mix of bodies, transits and marks fits any house', () => {
    const marks = fc.record({ retrograde: fc.boolean(), uncertain: fc.boolean() });
    const placements = fc
      .subarray(buildStellium(0))
      .chain((bodies) =>
        fc.tuple(...bodies.map((body) => marks.map((mark) => ({ ...body, ...mark })))),
      );
    fc.assert(
      fc.property(
        placements,
        placements,
        fc.constantFrom(...ALL_HOUSES),
        fc.constantFrom(...Object.values(DIAGRAM_NAMES)),
        (bodies, transits, house, names) => {
          const layout = layOutInHouse(
            { ascendant: { sign: 0 }, bodies, transits },
            { house, style, names },
          );
          expect(layout.collisions).toEqual([]);
        },
      ),
      { seed: 1962, numRuns: 500 },
    );
  });

  test('an uncertain two-digit value fits each house beside the ascendant', () => {
    const content = {
      ascendant: { sign: 0, uncertain: true },
      bodies: [],
      signValues: [{ text: '38', uncertain: true }],
    };

    const collisions = ALL_HOUSES.flatMap(
      (house) => layOutInHouse(content, { house, style }).collisions,
    );

    expect(collisions).toEqual([]);
  });
});

describe.each(['north', 'south'])('large text in the %s style', (style) => {
  test.each([
    [0.8, 13],
    [1.3, 16],
    [2, 20],
  ])('a font scale of %d sets a single label in size %d', (fontScale, expectedSize) => {
    const content = { ascendant: { sign: 0 }, bodies: [] };

    expect(layOutInHouse(content, { house: 1, style, fontScale }).fontSize).toBe(expectedSize);
  });

  test('sign numbers are enlarged', () => {
    const drawSignNumber = (fontScale) =>
      drawHouse({ house: 1, sign: 0, labels: [] }, style, null, fontScale)[0];

    expect(drawSignNumber(2).fontSize).toBeGreaterThan(drawSignNumber(1).fontSize);
  });

  test.each(CROWDED_HOUSES)('$name collide in no house', ({ content }) => {
    const collisions = Object.values(DIAGRAM_NAMES).flatMap((names) =>
      ALL_HOUSES.flatMap(
        (house) => layOutInHouse(content, { house, style, names, fontScale: 2 }).collisions,
      ),
    );

    expect(collisions).toEqual([]);
  });

  test.each([0, 1, 2, 4])('the ascendant and %d bodies collide in no house', (bodyCount) => {
    const content = { ascendant: { sign: 0 }, bodies: buildStellium(0).slice(0, bodyCount) };

    const collisions = ALL_HOUSES.flatMap(
      (house) => layOutInHouse(content, { house, style, fontScale: 2 }).collisions,
    );

    expect(collisions).toEqual([]);
  });
});
