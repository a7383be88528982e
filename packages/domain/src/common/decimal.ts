import Big from "big.js";

/** A decimal with a fixed number of places, held as a whole count of its smallest step. */
export interface Scale {
  places: number;
  /** 12.5 becomes 1250 at two places. Exact for any value that `fits` and is within the limits. */
  toSteps(value: number): number;
  fromSteps(steps: number): number;
  fits(value: number): boolean;
  sum(values: readonly number[]): number;
  minus(from: number, amount: number): number;
}

function scale(places: number): Scale {
  const factor = 10 ** places;
  // Adding 0 turns -0 into 0.
  const toSteps = (value: number): number => Math.round(value * factor) + 0;
  const fromSteps = (steps: number): number => steps / factor;
  return {
    places,
    toSteps,
    fromSteps,
    fits: (value) => new Big(value).round(places).eq(value),
    sum: (values) => fromSteps(values.reduce((steps, value) => steps + toSteps(value), 0)),
    minus: (from, amount) => fromSteps(toSteps(from) - toSteps(amount)),
  };
}

export const Money = scale(2);
export const Price = scale(4);
export const Quantity = scale(3);
export const Percent = scale(3);
