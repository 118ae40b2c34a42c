import {MAX_AMOUNT} from '../../common/limits';
import {parseAmount} from './amount';

export type AmountRange = 'positive' | 'nonNegative' | 'signed';

/** Returns the message to show under an input whose `text` is not an amount in `range`. */
export function findAmountError(
  text: string,
  decimalSeparator: string,
  range: AmountRange,
): string | undefined {
  if (text.trim() === '') {
    return 'Enter a number.';
  }
  const amount = parseAmount(text, decimalSeparator);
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
