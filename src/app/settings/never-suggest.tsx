export { NeverSuggestScreen as default } from '@/components/settings/NeverSuggestScreen';
