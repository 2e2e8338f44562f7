import * as passages from '@/content/en/interpretations';
import { createBirthSummarySection } from '@/lib/features/birth-summary/birth-summary-section';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { buildDetailsRows } from '@/lib/features/chart/details-rows';
import { buildReport } from '@/lib/features/report/build-report';
import { createLocale } from '@/lib/platform/i18n/locale';
import { buildProfile } from '@/test/support/records';

const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };
const APPROXIMATE_TIME = { timeCertainty: 'approximate', timeToleranceMin: 120 };
/** The Moon leaves Shatabhisha at about 14:30 on the default birth date. */
const UNCERTAIN_NAKSHATRA = { ...APPROXIMATE_TIME, birthTime: '14:30' };

async function renderReport(
  profile = {},
  { length, options, chartStyle = 'north', nameStyle = 'english', now = new Date(2020, 5, 1) } = {},
) {
  const profileChart = await computeProfileChart(buildProfile(profile), options);
  const locale = createLocale('en', nameStyle);
  const { html } = await buildReport(
    {
      profileChart,
      locale,
      birthSummary: createBirthSummarySection('amanta'),
      chartStyle,
      passages,
      now,
    },
    length,
  );
  const text = html
    .split('<body>')[1]
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
  const diagramTitles = [...html.matchAll(/<svg[^>]*aria-label="([^"]+)"/g)].map(
    (match) => match[1],
  );
  return { html, text, diagramTitles, screenRows: buildDetailsRows(profileChart, locale) };
}

describe('an exact time', () => {
  test('prints every row of the Details screen', async () => {
    const { text, screenRows } = await renderReport();

    expect(screenRows).toHaveLength(10);
    for (const { name, sign, degree, nakshatra, pada, house } of screenRows) {
      expect(text).toContain(
        [name, sign.value, degree, nakshatra.value, pada.value, house.value].join(' '),
      );
    }
  });

  test('draws the birth chart and the Navamsa', async () => {
    expect((await renderReport()).diagramTitles).toEqual(['Birth chart', 'Navamsa (D9)']);
  });

  test('marks the running mahadasha', async () => {
    // About 6 years of Rahu and 16 of Jupiter from 1990 put Saturn's 19 at 2012 to 2031.
    expect((await renderReport()).text).toMatch(
      /Saturn \d+ \w+ 2012 \d+ \w+ 2031 Running on 1 Jun 2020/,
    );
  });

  test('names the running antardasha', async () => {
    // Saturn's own, Mercury's and Ketu's antardashas take 6.8 years, and Venus's the next 3.2.
    expect((await renderReport()).text).toMatch(/Antardasha Venus, until \d+ \w+ 2022/);
  });

  test('prints the birth panchanga', async () => {
    expect((await renderReport()).text).toMatch(/Birth summary.* Vara .*Friday/);
  });

  test('marks the first mahadasha for a birth later on the same day', async () => {
    const { text } = await renderReport({}, { now: new Date('1990-06-15T00:00:00Z') });

    expect(text).toMatch(/Rahu 15 Jun 1990 \d+ \w+ \d+ Running on/);
  });

  test('leaves the uncertainty mark out of the legend', async () => {
    expect((await renderReport()).text).not.toContain('Depends on the birth time');
  });

  test.each([
    'The ascendant changes from Scorpio to Sagittarius at 02:36, within 2 minutes',
    'This division’s ascendant changes within 2 minutes',
  ])('near a change of the ascendant, warns: %s', async (expected) => {
    // In windows.json, Sagittarius rises in Delhi at 02:35:11 on 1991-02-24.
    const { text } = await renderReport({ birthDate: '1991-02-24', birthTime: '02:35' });

    expect(text).toContain(expected);
  });

  test('has no uncertainty marks', async () => {
    expect((await renderReport()).html).not.toContain('class="badge uncertain"');
  });

  test.each([
    'Friday 15 June 1990',
    'UTC+05:30',
    'Portrait Editorial Sun in Taurus · Your Western sign is Gemini',
    'Saturn in its own sign and retrograde',
    'Ascendant in Gemini Editorial',
    'It makes no predictions',
  ])('states "%s"', async (expected) => {
    expect((await renderReport()).text).toContain(expected);
  });
});

describe('an approximate time', () => {
  test('marks an uncertain value in the table', async () => {
    expect((await renderReport(APPROXIMATE_TIME)).text).toContain('Ascendant Gemini ?');
  });

  test('explains a mark with its candidates and clock times', async () => {
    expect((await renderReport(APPROXIMATE_TIME)).text).toMatch(
      /Ascendant’s sign Taurus until 05:\d\d, then Gemini until 07:\d\d, then Cancer/,
    );
  });

  test.each(['Taurus', 'Gemini', 'Cancer'])('has a marked card for %s rising', async (sign) => {
    expect((await renderReport(APPROXIMATE_TIME)).text).toContain(`Ascendant in ${sign} Possible`);
  });

  test('lists the candidates of an uncertain running period', async () => {
    // Venus's antardasha starts in April 2019, and two hours move that date by 18 months.
    expect((await renderReport(APPROXIMATE_TIME)).text).toMatch(
      /Antardasha running now Ketu until \d\d:\d\d, then Venus/,
    );
  });

  test('omits a Navamsa that the window cannot support', async () => {
    expect((await renderReport(APPROXIMATE_TIME)).diagramTitles).toEqual(['Birth chart']);
  });

  test('replaces the dashas with the reason when the Moon changes nakshatra', async () => {
    const { text } = await renderReport(UNCERTAIN_NAKSHATRA);

    expect(text).toContain('Dasha is hidden because');
    expect(text).not.toMatch(/mahadasha/i);
  });
});

describe('an unknown time', () => {
  test('replaces the diagrams with the reason', async () => {
    const { text, diagramTitles } = await renderReport(UNKNOWN_TIME);

    expect(diagramTitles).toEqual([]);
    expect(text).toContain('needs a birth time');
  });

  test.each(['Ascendant', 'House', 'Mahadasha'])('omits %s', async (label) => {
    expect((await renderReport(UNKNOWN_TIME)).text).not.toContain(label);
  });
});

describe('the full report', () => {
  test.each(['Yogini dasha', 'Ashtottari dasha', 'Chara dasha', 'Annual chart', 'Yogas'])(
    'has the section %s',
    async (title) => {
      expect((await renderReport({}, { length: 'full' })).html).toContain(`<h2>${title}</h2>`);
    },
  );

  test('says once that dashas are hidden', async () => {
    const { text } = await renderReport(UNCERTAIN_NAKSHATRA, { length: 'full' });

    expect(text.match(/dasha is hidden|dashas are hidden/gi)).toHaveLength(1);
  });
});

describe('settings', () => {
  test('the South Indian style draws its title in the centre of the diagram', async () => {
    expect((await renderReport({}, { chartStyle: 'south' })).html).toContain('>Birth chart</text>');
    expect((await renderReport()).html).not.toContain('>Birth chart</text>');
  });

  test.each(['north', 'south'])('the %s legend explains the sign numbers', async (chartStyle) => {
    expect((await renderReport({}, { chartStyle })).text).toContain('Numbers are signs');
  });

  test('Sanskrit names are used when chosen', async () => {
    expect((await renderReport({}, { nameStyle: 'sanskrit' })).text).toContain('Chandra Kumbha');
  });

  test('the chosen ayanamsa and node are stated', async () => {
    const { text } = await renderReport({}, { options: { ayanamsa: 'raman', node: 'true' } });

    expect(text).toMatch(/Ayanamsa Raman.*True node/);
  });
});

test.each(['name', 'placeLabel'])('markup in %s stays text', async (field) => {
  const { html } = await renderReport({ [field]: '</title><b>&"x"' });

  expect(html).toContain('&#60;/title&#62;&#60;b&#62;&#38;&#34;x&#34;');
  expect(html).not.toContain('<b>');
});

describe('the full report for an unknown time', () => {
  let report;
  beforeAll(async () => {
    report = await renderReport(UNKNOWN_TIME, { length: 'full' });
  });

  test('omits a section that needs a birth time', () => {
    expect(report.html).not.toContain('<h2>Shadbala</h2>');
  });

  test('says once why the divisions have no diagrams', () => {
    expect(report.text.match(/diagram and houses are left out/g)).toHaveLength(1);
  });
});
