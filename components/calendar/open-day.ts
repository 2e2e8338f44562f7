import { openRoute } from '@/components/navigation/open-route';

/** Opens the Panchanga of `date` (`YYYY-MM-DD`), with a link back to `returnPath`. */
export function openDay(date: string, returnPath = '/calendar'): void {
  openRoute({ pathname: '/panchanga', params: { date, from: returnPath } });
}
