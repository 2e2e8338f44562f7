export { AnniversaryScreen as default } from '@/components/calendar/family/AnniversaryScreen';
