/** What the rules of docs/content.md mean in each language. `lengthRatio` scales every upper limit. */
export const LANGUAGE_RULES = [
  {
    language: 'en',
    lengthRatio: 1,
    prediction: /\byou\s+will\b|\byou['’]ll\b|guaranteed|destined|\bdefinitely/i,
    attribution: /tradition|\bthe (old )?texts\b|\b(is|are) said to\b/i,
    birthTime: /ascendant|\brising|sunrise|sunset|of the chart/,
    statement: /^[A-Z][^.]+\.$/,
    question: /^[A-Z][^.?]+\?$/,
    secondPerson: /^your /,
    terms: { exalted: /exalt/, debilitated: /debilitat/, directional: /directional strength/ },
  },
  {
    language: 'hi',
    lengthRatio: 1.25,
    prediction:
      /आपको मिल(ेगा|ेगी|ेंगे)|ज़रूर होगा|होकर रहेगा|(?<!\p{L})अवश्य|निश्चित रूप से|तय है कि|गारंटी|(भाग्य|किस्मत) में लिखा|के योग हैं|योग बन रहे/u,
    attribution: /परंपरा (के अनुसार|में माना|कहती|मानती)|ग्रंथों (में|के अनुसार)|कहा जाता है/,
    birthTime: /लग्न|सूर्योदय|सूर्यास्त/,
    statement: /^[^।?]+।$/,
    question: /^[^।?]+\?$/,
    secondPerson: /^आपक[ेी] /,
    terms: {
      exalted: /उच्च(?![\p{L}\p{M}]| शिक्षा)/u,
      debilitated: /नीच(?![\p{L}\p{M}])/u,
      directional: /दिग्बल/,
    },
  },
];
