// Reads an invite by its token. There is no account yet, so the query has its own client.
import { QueryClient, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchInvite } from '../services/authService';
import { useSession } from './useSession';

export const useInvite = inviteToken => {
  const { publicApi } = useSession();
  const [queryClient] = useState(() => new QueryClient());
  return useQuery(
    {
      queryKey: ['invite', inviteToken],
      queryFn: () => fetchInvite(publicApi, inviteToken),
      networkMode: 'always',
      retry: false,
    },
    queryClient,
  );
};
