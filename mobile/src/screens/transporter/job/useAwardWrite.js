import { useWrite } from '../../../hooks';
import { patchCachedRequest } from '../../../services/queryClient';

/** A write that answers with the award. The job moves on at once, without waiting for a refetch. */
export function useAwardWrite(method, request, action) {
  return useWrite(method, `/requests/${request.id}/${action}`, {
    onSuccess: (reply) =>
      patchCachedRequest(request.id, ({ award }) => ({ award: { ...award, ...reply } })),
  });
}
