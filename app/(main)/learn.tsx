export { ArticleIndexScreen as default } from '@/components/learn/ArticleIndexScreen';
