import type {Ring} from '../../domain/ring';

export function formatRingLabel({name, archived}: Ring): string {
  return archived ? `${name} (archived)` : name;
}
