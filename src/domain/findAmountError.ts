import {MAX_AMOUNT} from '../../common/limits';

export type AmountRange = 'positive' | 'nonNegative' | 'signed';

/** Returns the message to show under an input whose parsed `amount` is outside `range`. */
export function findAmountError(
  amount: number | null,
  range: AmountRange,
): string | undefined {
  if (amount === null) {
    return 'Enter a number with up to three decimals.';
  }
  if (range === 'positive' && amount <= 0) {
    return 'Enter a number greater than 0.';
  }
  if (range === 'nonNegative' && amount < 0) {
    return 'Enter 0 or more.';
  }
  if (amount < -MAX_AMOUNT) {
    return `Enter −${MAX_AMOUNT.toLocaleString()} or more.`;
  }
  return amount > MAX_AMOUNT
    ? `Enter ${MAX_AMOUNT.toLocaleString()} or less.`
    : undefined;
}
