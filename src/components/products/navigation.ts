import { router } from 'expo-router';

export function openProduct(productId: string): void {
  router.push({ pathname: '/product/[id]', params: { id: productId } });
}

export function openComparison(productId?: string): void {
  router.push({ pathname: '/compare', params: { productId } });
}

export function openNewGuide(query: string, foodId?: string | null): void {
  router.push({ pathname: '/guide/new', params: { query, foodId: foodId ?? undefined } });
}

export function openList(listId: string): void {
  router.push({ pathname: '/list/[id]', params: { id: listId } });
}
