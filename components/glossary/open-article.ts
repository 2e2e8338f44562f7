import { openRoute } from '@/components/navigation/open-route';
import type { ArticleId } from '@/lib/features/glossary/term-ids';

export function openArticle(id: ArticleId): void {
  openRoute(`/learn/${id}`);
}
