import { useQuery } from '@tanstack/react-query';
import { pushGateway } from './push-gateway';

/** A query, so that it is read again on coming back from Settings. It never prompts. */
export const usePushPermission = () =>
  useQuery({ queryKey: ['push permission'], queryFn: () => pushGateway.permission(), staleTime: 0 });
