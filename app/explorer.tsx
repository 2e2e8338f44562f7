export { ExplorerScreen as default } from '@/components/explorer/ExplorerScreen';
