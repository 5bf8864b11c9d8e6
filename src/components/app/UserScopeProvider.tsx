import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';

import { useOptionalUser } from '@/hooks/account/useCurrentUser';
import { UserScopeContext } from '@/hooks/account/userScope';
import { useServices } from '@/services/context';
import { createUserScope } from '@/stores/userScope';

export function UserScopeProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const userId = useOptionalUser()?.id ?? null;
  const scope = useMemo(() => createUserScope(services, userId ?? 'anonymous'), [services, userId]);

  useEffect(() => (userId ? scope.start() : undefined), [scope, userId]);

  return (
    <UserScopeContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
    </UserScopeContext>
  );
}
