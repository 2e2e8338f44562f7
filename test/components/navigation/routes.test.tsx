import { screen, waitFor } from '@testing-library/react-native';

import { listAppRoutes } from '@/test/support/app-routes';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

const PROFILE_ID = buildProfile().id;

/** A text that only the loaded screen shows, and a value for the route's dynamic segment. */
const ROUTE_CASES = {
  '/': { text: 'At a glance' },
  '/+not-found': { text: 'This page does not exist' },
  '/about': { text: /GeoNames/ },
  '/account': { text: 'Sign in' },
  '/anniversary/[id]': { text: 'Date of death', segment: 'new' },
  '/annual-chart': { text: 'The year begins' },
  '/ashtakavarga': { text: 'Ashtakavarga' },
  '/calendar': { text: 'Where are you?' },
  '/chat': { text: /AI/ },
  '/divisions': { text: /Navamsa/ },
  '/explorer': { text: /06:30/ },
  '/family-dates': { text: 'Where are you?' },
  '/find-a-date': { text: 'Where are you?' },
  '/glossary': { text: 'Glossary' },
  '/guidance': { text: 'Career' },
  '/guidance/[topic]': { text: 'Career', segment: 'career' },
  '/horoscope': { text: 'Lucky Guide' },
  '/import-charts': { text: 'Choose files' },
  '/interpretation/[id]': { text: 'Editorial', segment: 'moon-in-shatabhisha' },
  '/journal': { text: 'Your journal is empty' },
  '/kundli-time/[id]': { text: 'Ascendant’s sign', segment: PROFILE_ID },
  '/learn': { text: 'Nakshatras' },
  '/learn/[id]': { text: 'Aries', segment: 'aries' },
  '/matching': { text: 'Matching' },
  '/onboarding': { text: 'Continue as guest' },
  '/panchanga': { text: 'Panchanga' },
  '/passage/[id]': { text: /no longer applies/, segment: 'saturn-return?profile=deleted' },
  '/practice/[id]': { text: 'Gratitude', segment: 'gratitude' },
  '/printout': { text: 'Find the difference' },
  '/privacy': { text: 'Privacy' },
  '/profile/[id]': { text: 'Use current location', segment: 'new' },
  '/profiles': { text: 'Asha' },
  '/saved': { text: 'Saved' },
  '/settings': { text: 'Delete all local data' },
  '/study': { text: 'Full report' },
  '/study/[id]': { text: 'Atmakaraka', segment: 'karakas' },
  '/timeline': { text: 'Saturn returns' },
  '/transits': { text: 'Positions and notes' },
  '/yogas': { text: 'Yogas' },
};

test.each(listAppRoutes())('a link to %s opens its screen', async (route) => {
  const { text, segment } = ROUTE_CASES[route];
  const profile = buildProfile({
    id: PROFILE_ID,
    name: 'Asha',
    timeCertainty: 'approximate',
    timeToleranceMin: 60,
  });

  await renderApp(route.replace(/\[\w+\]/, segment), { records: { profile: [profile] } });

  await waitFor(() => {
    expect(screen.queryAllByRole('progressbar', { name: 'Loading' }).length).toBe(0);
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  });
});
