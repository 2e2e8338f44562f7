export { AlmanacScreen as default } from '@/components/panchanga/AlmanacScreen';
