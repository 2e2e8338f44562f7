export { AshtakavargaScreen as default } from '@/components/ashtakavarga/AshtakavargaScreen';
