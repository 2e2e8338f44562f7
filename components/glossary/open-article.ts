import { router } from 'expo-router';

import type { ArticleId } from '@/lib/learn/ids';

/** Always pushes, so that Back returns from one article to the article that linked to it. */
export function openArticle(id: ArticleId): void {
  router.push(`/learn/${id}`);
}
