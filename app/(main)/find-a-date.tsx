export { MuhurtaScreen as default } from '@/components/muhurta/MuhurtaScreen';
