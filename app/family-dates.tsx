export { FamilyDatesScreen as default } from '@/components/calendar/family/FamilyDatesScreen';
