import type {
  Recipe,
  RecipeImport,
  RecipeIngredient,
  RecipeLevel,
  RecipeVariant,
} from '@/api/generated';
import type { RecipeServices } from '@/services/recipes/types';

const RECIPE_ID = '00000000-0000-4000-8000-00000000a001';
const CREATED_AT = '2026-01-02T00:00:00Z';

const beans: RecipeIngredient = {
  lineIndex: 0,
  text: '600 g beans',
  section: null,
  name: 'Beans',
  quantity: 600,
  unit: 'gram',
  foodId: 'canned-black-beans',
  illustration: 'beans',
  grade: 'B',
  totalCo2Kg: 0.6,
  isKeyImpact: true,
  isStaple: false,
  swap: null,
};

const salt: RecipeIngredient = {
  ...beans,
  lineIndex: 1,
  text: 'Salt to taste',
  name: 'Salt',
  quantity: null,
  unit: null,
  foodId: 'salt',
  totalCo2Kg: 0,
  isKeyImpact: false,
  isStaple: true,
};

const STEPS = ['Simmer 10–12 minutes.', 'Season and serve.'];

function buildVariant(level: RecipeLevel): RecipeVariant {
  return {
    level,
    ingredients: [beans, salt],
    ecoScore: 'B',
    co2Kg: 0.6,
    co2KgPerServing: 0.15,
    savedCo2Kg: 0,
    swaps: [],
    estimatedCount: 2,
    cookSteps: STEPS.map((text, index) => ({
      segments: [{ text, isIngredient: false }],
      illustration: 'pot-of-food',
      lineIndexes: [index],
      swaps: [],
      timers: index === 0 ? [{ seconds: 600, label: '10–12 minutes' }] : [],
    })),
  };
}

export function buildRecipe(fields: Partial<Recipe> = {}): Recipe {
  return {
    id: RECIPE_ID,
    userId: '00000000-0000-4000-8000-000000000001',
    title: 'Stewed beans',
    sourceType: 'url',
    sourceUrl: 'https://recipes.example/beans',
    illustration: 'pot-of-food',
    imagePath: null,
    servings: 4,
    isServingsAssumed: false,
    ingredientLines: [beans, salt].map(({ text, foodId, name, illustration }) => ({
      text,
      isHeading: false,
      foodId,
      foodName: name,
      illustration,
      isFoodChosen: false,
      needsCheck: false,
    })),
    steps: STEPS,
    variants: [buildVariant('original'), buildVariant('better'), buildVariant('best')],
    chosenLevel: 'original',
    keyIngredients: ['Beans'],
    isAlreadyLight: true,
    needsReview: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildRecipeImport(fields: Partial<RecipeImport> = {}): RecipeImport {
  return {
    id: RECIPE_ID,
    status: 'done',
    recipe: buildRecipe(),
    error: null,
    imagePath: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function createFakeRecipeServices(): RecipeServices {
  return {
    importer: { importRecipe: async () => buildRecipeImport() },
    photos: {
      choosePhoto: async () => ({ status: 'chosen', uri: 'file:///photo.heic' }),
      encodeJpeg: async () => new ArrayBuffer(0),
    },
    alarms: { scheduleAlarm: async () => true, cancelAlarm: async () => {} },
    keepScreenAwake: () => () => {},
    subscribeToShares: () => () => {},
  };
}
