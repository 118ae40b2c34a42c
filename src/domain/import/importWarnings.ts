export const NOTES_WARNING = 'Notes and descriptions don’t carry over.';

/** `frequency` is, for example, `3 times in 7 days`. */
export function formatFrequencyWarning(frequency: string): string {
  return `“${frequency}” doesn’t carry over. The ring is active every day until you choose its weekdays.`;
}
