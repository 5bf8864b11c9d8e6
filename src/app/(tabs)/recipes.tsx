export { RecipesScreen as default } from '@/components/recipes/overview/RecipesScreen';
