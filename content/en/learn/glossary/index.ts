import concepts from './concepts.json';
import portrait from './portrait.json';
import subjects from './subjects.json';

export const GLOSSARY = {
  ...concepts,
  ...portrait,
  ...subjects,
};
