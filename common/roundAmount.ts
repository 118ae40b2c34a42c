/** Rounds to three decimals, so that ten steps of 0.1 sum to exactly 1. Never returns -0. */
export function roundAmount(amount: number): number {
  const thousandths = Math.round(amount * 1000);
  return thousandths === 0 ? 0 : thousandths / 1000;
}
