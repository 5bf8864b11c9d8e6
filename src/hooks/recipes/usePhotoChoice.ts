import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/services/context';
import type { PhotoOrigin } from '@/services/recipes/types';

export function usePhotoChoice(onChoose: (uri: string) => void) {
  const { recipes, device } = useServices();
  const { mutate, data, error, reset } = useMutation({
    mutationFn: (origin: PhotoOrigin) => recipes.photos.choosePhoto(origin),
    onSuccess: (choice) => {
      if (choice.status === 'chosen') onChoose(choice.uri);
    },
  });
  return {
    choosePhoto: mutate,
    isCameraDenied: data?.status === 'denied',
    error,
    reset,
    openSettings: () => void device.openSettings(),
  };
}
