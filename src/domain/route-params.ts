import * as v from 'valibot';

import { isLocalDate } from './time/local-date';
import { floorToMinutes } from './time/time-range';

/** A link can hold any text, so a missing or invalid parameter parses as undefined. */
export function createOptionalParam<Output>(
  schema: v.GenericSchema<string, Output>,
): v.GenericSchema<string | undefined, Output | undefined> {
  return v.fallback(v.optional(schema), undefined);
}

export const dateParam = createOptionalParam(v.pipe(v.string(), v.check(isLocalDate)));

/** Epoch milliseconds, rounded down to a whole minute. */
export const timeMsParam = createOptionalParam(
  v.pipe(
    v.string(),
    v.regex(/^\d{1,13}$/),
    v.transform((text) => floorToMinutes(Number(text))),
  ),
);

/** Makes the entry editor return to the screen beneath it, instead of to the Timeline. */
export const GO_BACK_AFTER_SAVE = { afterSave: 'back' };
