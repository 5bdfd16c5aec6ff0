import type { TFunction } from "i18next";

/** Translates the first error of a field whose schema gives i18n keys as messages. */
export function translateFieldError(
  t: TFunction,
  errors: readonly ({ message: string } | undefined)[],
): string | undefined {
  const key = errors[0]?.message;
  return key && t(key, { defaultValue: key });
}
