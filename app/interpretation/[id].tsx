export { InterpretationScreen as default } from '@/components/interpretations/InterpretationScreen';
