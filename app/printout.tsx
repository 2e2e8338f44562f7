export { PrintoutScreen as default } from '@/components/printout/PrintoutScreen';
