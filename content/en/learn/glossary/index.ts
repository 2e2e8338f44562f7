import concepts from './concepts.json';
import subjects from './subjects.json';

export const GLOSSARY = {
  ...concepts,
  ...subjects,
};
