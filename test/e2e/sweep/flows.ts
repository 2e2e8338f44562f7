import { visitFirstLaunch, visitSettings } from './account-flows';
import { visitCalendar } from './calendar-flows';
import { visitDates } from './date-flows';
import { visitCharts, visitStudies } from './chart-flows';
import { visitFamilyTools } from './family-flows';
import { visitJournal } from './journal-flows';
import { visitChartImport } from './library-flows';
import { visitChat, visitReadings } from './reading-flows';
import { visitStudyIndex } from './study-flows';

/** Each flow navigates inside the app, and calls `checkScreen` on every one of its `routes`. */
export const FLOWS = [
  {
    name: 'first launch',
    visitScreens: visitFirstLaunch,
    routes: ['/+not-found', '/onboarding', '/profile/[id]'],
  },
  { name: 'charts', visitScreens: visitCharts, routes: ['/', '/explorer'] },
  {
    name: 'studies',
    visitScreens: visitStudies,
    routes: ['/transits', '/panchanga', '/matching'],
  },
  {
    name: 'study index',
    visitScreens: visitStudyIndex,
    routes: ['/study', '/study/[id]', '/divisions', '/ashtakavarga', '/yogas', '/annual-chart'],
  },
  {
    name: 'family tools',
    visitScreens: visitFamilyTools,
    routes: ['/printout', '/kundli-time/[id]'],
  },
  {
    name: 'readings',
    visitScreens: visitReadings,
    routes: [
      '/horoscope',
      '/timeline',
      '/passage/[id]',
      '/guidance',
      '/guidance/[topic]',
      '/practice/[id]',
      '/learn',
      '/learn/[id]',
      '/glossary',
      '/interpretation/[id]',
    ],
  },
  { name: 'journal', visitScreens: visitJournal, routes: ['/journal'] },
  { name: 'calendar', visitScreens: visitCalendar, routes: ['/calendar'] },
  { name: 'chart import', visitScreens: visitChartImport, routes: ['/import-charts'] },
  {
    name: 'dates',
    visitScreens: visitDates,
    routes: ['/find-a-date', '/family-dates', '/anniversary/[id]'],
  },
  { name: 'chat', visitScreens: visitChat, routes: ['/chat', '/saved'] },
  {
    name: 'settings',
    visitScreens: visitSettings,
    routes: ['/settings', '/privacy', '/about', '/account', '/profiles'],
  },
];
