export { ChartImportScreen as default } from '@/components/chart-files/ChartImportScreen';
