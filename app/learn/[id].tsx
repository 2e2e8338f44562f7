export { ArticleScreen as default } from '@/components/learn/ArticleScreen';
