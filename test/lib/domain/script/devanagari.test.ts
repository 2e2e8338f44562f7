import { splitClusters } from '@/lib/domain/script/devanagari';

test.each(['प्रिया', 'लक्ष्मी', 'चंद्र', 'ज़ोया', 'पाँचवाँ', 'संवत् 2083', 'Mo'])(
  'splits %s as Intl.Segmenter does',
  (text) => {
    const expected = [...new Intl.Segmenter('hi').segment(text)].map(({ segment }) => segment);

    expect(splitClusters(text)).toEqual(expected);
  },
);
