export { HoroscopeScreen as default } from '@/components/horoscope/HoroscopeScreen';
