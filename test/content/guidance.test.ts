import { topics } from '@/content/en/guidance';

test('each of the twelve houses is read by a topic', () => {
  const houses = Object.values(topics).flatMap((topic) => topic.houses.map(({ house }) => house));

  expect(new Set(houses)).toEqual(new Set([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]));
});
