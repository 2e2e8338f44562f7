export { BirthChartScreen as default } from '@/components/chart/BirthChartScreen';
