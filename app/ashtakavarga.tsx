export { AshtakavargaScreen as default } from '@/components/analysis/ashtakavarga/AshtakavargaScreen';
