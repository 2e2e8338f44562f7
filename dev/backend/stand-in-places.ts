import { MIN_PLACE_QUERY_LENGTH, type Place } from '@/lib/contract/places';

const PLACES: [label: string, latitude: number, longitude: number, timeZoneId: string][] = [
  ['Mumbai, Maharashtra, India', 19.07, 72.88, 'Asia/Kolkata'],
  ['Delhi, India', 28.65, 77.23, 'Asia/Kolkata'],
  ['Bengaluru, Karnataka, India', 12.97, 77.59, 'Asia/Kolkata'],
  ['Chennai, Tamil Nadu, India', 13.09, 80.28, 'Asia/Kolkata'],
  ['Kolkata, West Bengal, India', 22.56, 88.36, 'Asia/Kolkata'],
  ['Varanasi, Uttar Pradesh, India', 25.32, 83.01, 'Asia/Kolkata'],
  ['Kathmandu, Nepal', 27.7, 85.32, 'Asia/Kathmandu'],
  ['London, England, United Kingdom', 51.51, -0.13, 'Europe/London'],
  ['New York City, New York, United States', 40.71, -74.01, 'America/New_York'],
  ['Sydney, New South Wales, Australia', -33.87, 151.21, 'Australia/Sydney'],
];

export function searchStandInPlaces(query: string): Place[] {
  const prefix = query.trim().toLowerCase();
  if (prefix.length < MIN_PLACE_QUERY_LENGTH) return [];
  return PLACES.filter(([label]) => label.toLowerCase().startsWith(prefix)).map(
    ([label, latitude, longitude, timeZoneId]) => ({ label, latitude, longitude, timeZoneId }),
  );
}
