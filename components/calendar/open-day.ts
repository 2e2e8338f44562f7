import { openRoute } from '@/components/navigation/open-route';

/** Opens the Panchanga of `date` (`YYYY-MM-DD`), with a link back to the calendar. */
export function openDay(date: string): void {
  openRoute({ pathname: '/panchanga', params: { date, from: '/calendar' } });
}
