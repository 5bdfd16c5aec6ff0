import { ACTIVE_CURRENCIES } from "./currencies";

const DEFAULT_CURRENCY = "EUR";

/** Regions whose currency code does not start with their own region code, apart from the euro area. */
const SHARED_CURRENCY_REGIONS: Record<string, string[]> = {
  USD: ["EC", "SV", "PR", "GU", "TL"],
  CHF: ["LI"],
  GBP: ["GG", "IM", "JE"],
  DKK: ["FO", "GL"],
  XAF: ["CF", "CG", "CM", "GA", "GQ", "TD"],
  XOF: ["BF", "BJ", "CI", "GW", "ML", "NE", "SN", "TG"],
  XCD: ["AG", "DM", "GD", "KN", "LC", "VC"],
};

type DeviceLocale = { currencyCode: string | null; regionCode: string | null };

/** Returns the locale's currency. The platform may give none, or one that is no longer active. */
export function getLocaleCurrency({ currencyCode, regionCode }: DeviceLocale): string {
  const activeCodes = ACTIVE_CURRENCIES.map(({ code }) => code);
  if (currencyCode && activeCodes.includes(currencyCode)) return currencyCode;
  if (!regionCode) return DEFAULT_CURRENCY;
  const sharedEntry = Object.entries(SHARED_CURRENCY_REGIONS).find(([, regionCodes]) =>
    regionCodes.includes(regionCode),
  );
  // An ISO 4217 code starts with the ISO 3166 code of its country.
  const nationalCode = activeCodes.find((code) => code.startsWith(regionCode));
  return sharedEntry?.[0] ?? nationalCode ?? DEFAULT_CURRENCY;
}
