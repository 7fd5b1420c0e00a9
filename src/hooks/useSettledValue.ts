// Holds a value still while it is being updated in several steps.

import { useState } from 'react';

/** Returns the held value while `shouldHold` is true. Memoize `value`. */
export function useSettledValue<Value>(
  value: Value,
  shouldHold: (heldValue: Value) => boolean
): Value {
  const [heldValue, setHeldValue] = useState(value);
  if (heldValue === value || shouldHold(heldValue)) {
    return heldValue;
  }
  setHeldValue(value);
  return value;
}
