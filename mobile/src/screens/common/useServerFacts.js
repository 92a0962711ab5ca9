import { useQuery } from '@tanstack/react-query';
import { callPublic } from '../../services/http';

/** How this server delivers codes, and its demo accounts if it has any. Empty until it answers. */
export const useServerFacts = () =>
  useQuery({ queryKey: ['/health'], queryFn: () => callPublic('/health') }).data ?? {};
