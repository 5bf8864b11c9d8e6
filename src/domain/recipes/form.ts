import { z } from 'zod';

import type { Recipe, UpdateRecipeRequest } from '@/api/generated';

/** The limits of UpdateRecipeRequest in the contract. */
export const RECIPE_LIMITS = {
  titleLength: 200,
  lineLength: 500,
  stepLength: 2000,
  entryCount: 100,
};

const lineSchema = z.object({
  text: z.string(),
  /** The text that `food` was matched to. */
  savedText: z.string(),
  food: z.object({ id: z.string(), name: z.string(), illustration: z.string() }).nullable(),
  isFoodChosen: z.boolean(),
  needsCheck: z.boolean(),
});

export const recipeFormSchema = z.object({
  title: z.string().trim().min(1),
  servings: z.number(),
  lines: z.array(lineSchema).refine((lines) => lines.some(({ text }) => isIngredientText(text))),
  steps: z.array(z.object({ text: z.string() })),
});

export type RecipeForm = z.infer<typeof recipeFormSchema>;
export type RecipeFormLine = z.infer<typeof lineSchema>;

export const EMPTY_LINE: RecipeFormLine = {
  text: '',
  savedText: '',
  food: null,
  isFoodChosen: false,
  needsCheck: false,
};

/** A line that ends with a colon is a heading. */
export function isIngredientText(text: string): boolean {
  return /[^:\s]\s*$/.test(text);
}

export function toRecipeForm({ title, servings, ingredientLines, steps }: Recipe): RecipeForm {
  return {
    title,
    servings,
    lines: ingredientLines.map(
      ({ text, foodId, foodName, illustration, isFoodChosen, needsCheck }) => ({
        text,
        savedText: text,
        food: foodId && foodName ? { id: foodId, name: foodName, illustration } : null,
        isFoodChosen,
        needsCheck,
      }),
    ),
    steps: steps.map((text) => ({ text })),
  };
}

export function toUpdateRequest({
  title,
  servings,
  lines,
  steps,
}: RecipeForm): UpdateRecipeRequest {
  return {
    title,
    servings,
    // A list pasted into one field becomes one ingredient for each of its lines.
    ingredientLines: lines.flatMap(({ text, food, isFoodChosen }) =>
      text
        .trim()
        .split('\n')
        .map((lineText, index) =>
          isFoodChosen && index === 0
            ? { text: lineText, foodId: food?.id ?? null }
            : { text: lineText },
        ),
    ),
    steps: steps.map(({ text }) => text),
  };
}
