import { ARTICLES } from '@/content/en/learn/articles';
import { GLOSSARY } from '@/content/en/learn/glossary';
import { createArticleLibrary } from '@/lib/features/learn/library';

export const articleLibrary = createArticleLibrary({ articles: ARTICLES, glossary: GLOSSARY });
