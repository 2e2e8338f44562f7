import account from './account.json';
import ads from './ads.json';
import annual from './annual.json';
import ashtakavarga from './ashtakavarga.json';
import calendar from './calendar.json';
import calendarExport from './calendar-export.json';
import chartFiles from './chart-files.json';
import chart from './chart.json';
import chat from './chat.json';
import common from './common.json';
import condition from './condition.json';
import connection from './connection.json';
import dashas from './dashas.json';
import data from './data.json';
import diagram from './diagram.json';
import divisions from './divisions.json';
import explorer from './explorer.json';
import familyDates from './family-dates.json';
import forYou from './for-you.json';
import guidance from './guidance.json';
import horoscope from './horoscope.json';
import input from './input.json';
import interpretations from './interpretations.json';
import journal from './journal.json';
import kundli from './kundli.json';
import learn from './learn.json';
import matching from './matching.json';
import muhurta from './muhurta.json';
import names from './names.json';
import panchanga from './panchanga.json';
import pickers from './pickers.json';
import picture from './picture.json';
import printout from './printout.json';
import profiles from './profiles.json';
import report from './report.json';
import saved from './saved.json';
import settings from './settings.json';
import study from './study.json';
import summary from './summary.json';
import transits from './transits.json';
import yogas from './yogas.json';

/** One i18next namespace for each feature. */
export const HINDI_STRINGS = {
  account,
  ads,
  annual,
  ashtakavarga,
  calendar,
  calendarExport,
  chart,
  chartFiles,
  chat,
  common,
  condition,
  connection,
  dashas,
  data,
  diagram,
  divisions,
  explorer,
  familyDates,
  forYou,
  guidance,
  horoscope,
  input,
  interpretations,
  journal,
  kundli,
  learn,
  matching,
  muhurta,
  names,
  panchanga,
  pickers,
  picture,
  printout,
  profiles,
  report,
  saved,
  settings,
  study,
  summary,
  transits,
  yogas,
};
