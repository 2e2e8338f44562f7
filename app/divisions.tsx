export { DivisionsScreen as default } from '@/components/analysis/divisions/DivisionsScreen';
