import { useWrite } from '../../../hooks';
import { patchStoredRequest } from '../../../services/storedCache';

/** A write that answers with the award. The job moves on at once, without waiting for a refetch. */
export function useAwardWrite(method, request, action) {
  return useWrite(method, `/requests/${request.id}/${action}`, {
    onSuccess: (reply) =>
      patchStoredRequest(request.id, ({ award }) => ({ award: { ...award, ...reply } })),
  });
}
