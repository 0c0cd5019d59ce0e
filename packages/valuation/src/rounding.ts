/**
 * Divides two safe integers and rounds half away from zero, with no floating-point error.
 * big.js gives the same result, but takes 0.1 ms a division on Hermes.
 */
export function divideAndRound(dividend: number, positiveDivisor: number): number {
  const remainder = dividend % positiveDivisor;
  const quotient = (dividend - remainder) / positiveDivisor;
  const roundsAway = Math.abs(remainder) * 2 >= positiveDivisor;
  return roundsAway ? quotient + Math.sign(dividend) : quotient;
}
