export { AnnualChartScreen as default } from '@/components/analysis/annual/AnnualChartScreen';
