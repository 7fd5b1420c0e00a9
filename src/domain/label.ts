// The rule for a name that the user gives to something.

import { z } from 'zod';

export const MAX_LABEL_LENGTH = 40;

/** Trims the label and counts code points, so an emoji is one character. */
export function createLabelSchema(emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .superRefine((label, context) => {
      const { length } = [...label];
      if (length > MAX_LABEL_LENGTH) {
        context.addIssue(
          `Use ${MAX_LABEL_LENGTH} characters or fewer. This name has ${length}.`
        );
      }
    });
}
