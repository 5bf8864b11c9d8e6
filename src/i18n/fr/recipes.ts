import type { recipes as english } from '../en/recipes';
import type { Translation } from '../translation';

export const recipes: Translation<typeof english> = {};
