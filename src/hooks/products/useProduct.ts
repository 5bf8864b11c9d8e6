import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import {
  getProduct,
  setProductFood,
  type Product,
  type ProductPage,
  type ProductSummary,
  type ScanPage,
} from '@/api/generated';
import { zProduct } from '@/api/generated/zod.gen';
import { callApi } from '@/api/request';

import { productKeys } from './queryKeys';

function listCachedData<Data>(queryClient: QueryClient, queryKey: QueryKey): Data[] {
  return queryClient.getQueriesData<Data>({ queryKey }).flatMap(([, data]) => (data ? [data] : []));
}

/** Finds a product among the cached history, search results and alternatives. */
function findCachedSummary(queryClient: QueryClient, id: string): ProductSummary | undefined {
  return [
    ...listCachedData<InfiniteData<ScanPage>>(queryClient, productKeys.allHistories).flatMap(
      ({ pages }) => pages.flatMap(({ scans }) => scans.map(({ product }) => product)),
    ),
    ...listCachedData<InfiniteData<ProductPage>>(queryClient, productKeys.allSearches).flatMap(
      ({ pages }) => pages.flatMap(({ products }) => products),
    ),
    ...listCachedData<Product>(queryClient, productKeys.allDetails).flatMap(({ alternatives }) =>
      alternatives.map(({ product }) => product),
    ),
  ].find((product) => product.id === id);
}

/**
 * Returns `product` at once if any list has shown it, also offline. `alternatives` is undefined
 * until the product itself has loaded.
 */
export function useProduct(productId: string | undefined) {
  const queryClient = useQueryClient();
  const id = productId ?? '';
  const { data, error, refetch } = useQuery({
    queryKey: productKeys.getDetailKey(id),
    queryFn: ({ signal }) => callApi(getProduct({ path: { productId: id }, signal })),
    enabled: id !== '',
    // A lookup has just stored its result, and a second request would add nothing.
    staleTime: 10_000,
    meta: { cacheSchema: zProduct },
  });
  const product: ProductSummary | undefined = data ?? findCachedSummary(queryClient, id);
  return { product, alternatives: data?.alternatives, error, retry: () => void refetch() };
}

export function useSetProductFood(productId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (foodId: string) =>
      callApi(setProductFood({ path: { productId }, body: { foodId } })),
    onSuccess: (product) => {
      queryClient.setQueryData(productKeys.getDetailKey(productId), product);
      void queryClient.invalidateQueries({ queryKey: productKeys.allScans });
      void queryClient.invalidateQueries({ queryKey: productKeys.allSearches });
    },
  });
}
