export { SavedItemsScreen as default } from '@/components/saved/SavedItemsScreen';
