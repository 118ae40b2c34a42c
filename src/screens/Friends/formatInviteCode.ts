/** Returns, for example, `MAYA 2345`. The space is ignored on input. */
export function formatInviteCode(inviteCode: string): string {
  const middleIndex = inviteCode.length / 2;
  return `${inviteCode.slice(0, middleIndex)} ${inviteCode.slice(middleIndex)}`;
}
