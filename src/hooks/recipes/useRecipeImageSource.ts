import { useServices } from '@/services/context';
import { useSessionStore } from '@/stores/session';

/** Returns an expo-image source for a stored image, which only its owner's token can read. */
export function useRecipeImageSource(imagePath: string | null) {
  const { api } = useServices();
  const token = useSessionStore((state) => state.token);
  return imagePath
    ? { uri: api.baseUrl + imagePath, headers: { Authorization: `Bearer ${token}` } }
    : null;
}
