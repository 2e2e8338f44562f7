export { KundliTimeScreen as default } from '@/components/kundli-time/KundliTimeScreen';
