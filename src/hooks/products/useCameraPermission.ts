import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/context';
import type { CameraPermission } from '@/services/products/types';

const QUERY_KEY = ['cameraPermission'];

interface CameraAccess {
  /** Undefined until the system has answered. */
  permission: CameraPermission | undefined;
  requestPermission(): void;
}

/** Reads the permission again when the app returns to the foreground, as it does from Settings. */
export function useCameraPermission(): CameraAccess {
  const { scanner } = useServices().products;
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => scanner.getPermission(),
    refetchOnWindowFocus: 'always',
    gcTime: 0,
  });
  const request = useMutation({
    mutationFn: () => scanner.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
  });
  return { permission: isError ? 'blocked' : data, requestPermission: () => request.mutate() };
}
