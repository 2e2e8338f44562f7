// The entry point of the lazily loaded Learn content. Screens reach it through useArticleLibrary.
export { getArticle, getArticlePreview } from './articles';
export { listGlossaryEntries } from './glossary';
export { createArticleSearch, createTermSearch } from './search/learn-search';
