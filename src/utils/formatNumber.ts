const MINUS_SIGN = '\u2212';

// The phone's locale selects the separators, as it does on the decimal keypad.
const amountFormat = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 3,
});

/** Returns, for example, `12,500`, `0.25` or `−5`. */
export function formatAmount(amount: number): string {
  const magnitude = amountFormat.format(Math.abs(amount));
  return amount < 0 ? `${MINUS_SIGN}${magnitude}` : magnitude;
}

/** Returns, for example, `+10` or `−10`. */
export function formatSignedAmount(amount: number): string {
  return amount > 0 ? `+${formatAmount(amount)}` : formatAmount(amount);
}

/** Returns, for example, `50 reps`, or `50` if `unit` is empty. */
export function formatAmountWithUnit(amount: number, unit: string): string {
  return `${formatAmount(amount)} ${unit}`.trimEnd();
}

/** Formats a whole `percent`, where 100 is complete. */
export function formatPercent(percent: number): string {
  return `${formatAmount(percent)}%`;
}

/** Returns, for example, `1 day` or `3 days`. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatAmount(count)} ${count === 1 ? singular : plural}`;
}
