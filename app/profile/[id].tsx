export { ProfileEditorScreen as default } from '@/components/profiles/ProfileEditorScreen';
