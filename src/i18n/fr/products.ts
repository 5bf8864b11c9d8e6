import type { products as english } from '../en/products';
import type { Translation } from '../translation';

export const products: Translation<typeof english> = {};
