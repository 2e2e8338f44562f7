export { YogasScreen as default } from '@/components/analysis/yogas/YogasScreen';
