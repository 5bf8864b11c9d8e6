export { ListsScreen as default } from '@/components/lists/overview/ListsScreen';
