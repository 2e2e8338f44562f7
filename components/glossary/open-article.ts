import { openRoute } from '@/components/navigation/open-route';
import type { ArticleId } from '@/lib/learn/ids';

export function openArticle(id: ArticleId): void {
  openRoute(`/learn/${id}`);
}
