import * as v from 'valibot';

export const preferencesSchema = v.object({
  weekStart: v.picklist(['mon', 'sun']),
  clock: v.picklist(['12h', '24h']),
  lastUsedCategoryId: v.nullable(v.string()),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type ClockFormat = Preferences['clock'];
