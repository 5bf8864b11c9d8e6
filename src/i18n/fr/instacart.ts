import type { instacart as english } from '../en/instacart';
import type { Translation } from '../translation';

export const instacart: Translation<typeof english> = {};
