import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { guides } from './guides';
import { instacart } from './instacart';
import { lists } from './lists';
import { products } from './products';
import { progress } from './progress';
import { recipes } from './recipes';
import { settings } from './settings';
import { sharing } from './sharing';

export const fr = {
  auth,
  common,
  errors,
  guides,
  instacart,
  lists,
  products,
  progress,
  recipes,
  settings,
  sharing,
};
