import { useState } from "react";
import { ACTIVE_CURRENCIES, type Currency } from "@/lib/money/currencies";
import { foldText } from "@/lib/text/fold-text";
import { listSearchTerms } from "@/lib/text/search-index";

/** Listed first, so that most people need not search. */
const COMMON_CODES = ["EUR", "USD", "GBP", "CAD", "AUD", "CHF", "JPY", "INR"];

function searchCurrencies(searchText: string, initialCode: string): Currency[] {
  const terms = listSearchTerms(searchText);
  const leadingCodes = [searchText.trim().toUpperCase(), initialCode, ...COMMON_CODES];
  const getRank = ({ code }: Currency): number =>
    leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length;
  return ACTIVE_CURRENCIES.filter(({ code, name, symbol }) => {
    const text = foldText(`${code} ${name} ${symbol}`);
    return terms.every((term) => text.includes(term));
  }).sort((left, right) => getRank(left) - getRank(right));
}

type CurrencySearch = {
  searchText: string;
  setSearchText: (searchText: string) => void;
  currencies: Currency[];
};

/** The currency selected at the first render stays on top, so that choosing moves no row. */
export function useCurrencySearch(selectedCurrency: string): CurrencySearch {
  const [initialCode] = useState(selectedCurrency);
  const [searchText, setSearchText] = useState("");
  return { searchText, setSearchText, currencies: searchCurrencies(searchText, initialCode) };
}
