import type {UserSummary} from '../../common/api/profile';

/** Returns, for example, `You, Ben and Sara`. The viewer comes first. */
export function formatUserNames(
  users: UserSummary[],
  viewerId: string | null,
): string {
  const otherNames = users
    .filter(user => user.userId !== viewerId)
    .map(user => user.displayName);
  const names =
    otherNames.length < users.length ? ['You', ...otherNames] : otherNames;
  return names.length > 1
    ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`
    : names.join('');
}
