import type {QueuedRequest} from '../../services/queuedRequest';

export function isReplacedBy(
  earlierRequest: QueuedRequest,
  laterRequest: QueuedRequest,
): boolean {
  return (
    laterRequest.coalescingKey !== undefined &&
    laterRequest.coalescingKey === earlierRequest.coalescingKey &&
    laterRequest.kind === earlierRequest.kind
  );
}
