import type {
  Recipe,
  RecipeImport,
  RecipeIngredient,
  RecipeLevel,
  RecipeVariant,
} from '@/api/generated';

export const MAX_SERVINGS = 200;

const MEASURE_UNIT = /gram$|liter$|spoon$|ounce$|^(pound|cup|pint|quart|gallon)$/;

export function getVariant(recipe: Recipe, level: RecipeLevel): RecipeVariant {
  const variant = recipe.variants.find((candidate) => candidate.level === level);
  if (!variant) throw new Error(`Recipe ${recipe.id} has no variant with level=${level}`);
  return variant;
}

/** Previews the quantity that the server adds to a list: a count is rounded up, a measure is not. */
export function scaleQuantity({ quantity, unit }: RecipeIngredient, factor: number): number | null {
  if (quantity === null) return null;
  const scaledQuantity = Number((quantity * factor).toPrecision(10));
  return MEASURE_UNIT.test(unit ?? '') ? scaledQuantity : Math.ceil(scaledQuantity);
}

export function groupBySection(ingredients: RecipeIngredient[]) {
  const groups: { section: string | null; ingredients: RecipeIngredient[] }[] = [];
  for (const ingredient of ingredients) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.section === ingredient.section) lastGroup.ingredients.push(ingredient);
    else groups.push({ section: ingredient.section, ingredients: [ingredient] });
  }
  return groups;
}

/** Returns the preparation that follows the name: "finely chopped" of "1 onion, finely chopped". */
export function getPreparation({ text, name }: RecipeIngredient): string {
  const nameIndex = text.toLowerCase().lastIndexOf(name.toLowerCase());
  return nameIndex < 0 ? '' : (/^[,;]? (.+)/.exec(text.slice(nameIndex + name.length))?.[1] ?? '');
}

export function getSiteName(url: string): string {
  return /^https?:\/\/(?:www\.)?([^/?#]+)/i.exec(url)?.[1] ?? url;
}

export function isImportInProgress({ status }: RecipeImport): boolean {
  return status === 'queued' || status === 'reading';
}

/** Apps share a link with a line or two around it; a longer text is the recipe itself. */
export function toSharedSource(text: string): { url: string } | { text: string } {
  const lineCount = text.split('\n').filter((line) => line.trim() !== '').length;
  return /https?:\/\//i.test(text) && lineCount <= 4 ? { url: text } : { text };
}
