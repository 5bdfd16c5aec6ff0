import chains from "@/locales/keywords/global/chains.json";
import merchantCategoryCodes from "@/locales/keywords/global/merchant-category-codes.json";
import onlineServices from "@/locales/keywords/global/online-services.json";
import ar from "@/locales/keywords/languages/ar.json";
import cs from "@/locales/keywords/languages/cs.json";
import da from "@/locales/keywords/languages/da.json";
import de from "@/locales/keywords/languages/de.json";
import el from "@/locales/keywords/languages/el.json";
import en from "@/locales/keywords/languages/en.json";
import es from "@/locales/keywords/languages/es.json";
import fi from "@/locales/keywords/languages/fi.json";
import fr from "@/locales/keywords/languages/fr.json";
import he from "@/locales/keywords/languages/he.json";
import hu from "@/locales/keywords/languages/hu.json";
import id from "@/locales/keywords/languages/id.json";
import it from "@/locales/keywords/languages/it.json";
import ja from "@/locales/keywords/languages/ja.json";
import ko from "@/locales/keywords/languages/ko.json";
import lt from "@/locales/keywords/languages/lt.json";
import nl from "@/locales/keywords/languages/nl.json";
import no from "@/locales/keywords/languages/no.json";
import otherLanguages from "@/locales/keywords/languages/other.json";
import pl from "@/locales/keywords/languages/pl.json";
import pt from "@/locales/keywords/languages/pt.json";
import ro from "@/locales/keywords/languages/ro.json";
import ru from "@/locales/keywords/languages/ru.json";
import sv from "@/locales/keywords/languages/sv.json";
import tr from "@/locales/keywords/languages/tr.json";
import uk from "@/locales/keywords/languages/uk.json";
import zh from "@/locales/keywords/languages/zh.json";
import brazil from "@/locales/keywords/regions/brazil.json";
import canada from "@/locales/keywords/regions/canada.json";
import centralEurope from "@/locales/keywords/regions/central-europe.json";
import eastAsia from "@/locales/keywords/regions/east-asia.json";
import easternEurope from "@/locales/keywords/regions/eastern-europe.json";
import franceBenelux from "@/locales/keywords/regions/france-benelux.json";
import germanyAustriaSwitzerland from "@/locales/keywords/regions/germany-austria-switzerland.json";
import latinAmerica from "@/locales/keywords/regions/latin-america.json";
import middleEastAfrica from "@/locales/keywords/regions/middle-east-africa.json";
import nordics from "@/locales/keywords/regions/nordics.json";
import oceania from "@/locales/keywords/regions/oceania.json";
import southAsia from "@/locales/keywords/regions/south-asia.json";
import southeastAsia from "@/locales/keywords/regions/southeast-asia.json";
import southernEurope from "@/locales/keywords/regions/southern-europe.json";
import turkey from "@/locales/keywords/regions/turkey.json";
import unitedKingdom from "@/locales/keywords/regions/united-kingdom.json";
import unitedStates from "@/locales/keywords/regions/united-states.json";
import type { CategoryKey } from "./system-categories";

export type KeywordLists = Partial<Record<CategoryKey, string[]>>;

/** A file under `locales/keywords`. `docs/categories.md` describes the format. */
export type KeywordFile = {
  /** The account currencies for which `localKeywords` apply. */
  currencies?: string[];
  keywords: KeywordLists;
  localKeywords?: KeywordLists;
  weakKeywords?: KeywordLists;
};

export const KEYWORD_FILES: KeywordFile[] = [
  chains,
  merchantCategoryCodes,
  onlineServices,
  ar,
  cs,
  da,
  de,
  el,
  en,
  es,
  fi,
  fr,
  he,
  hu,
  id,
  it,
  ja,
  ko,
  lt,
  nl,
  no,
  otherLanguages,
  pl,
  pt,
  ro,
  ru,
  sv,
  tr,
  uk,
  zh,
  brazil,
  canada,
  centralEurope,
  eastAsia,
  easternEurope,
  franceBenelux,
  germanyAustriaSwitzerland,
  latinAmerica,
  middleEastAfrica,
  nordics,
  oceania,
  southAsia,
  southeastAsia,
  southernEurope,
  turkey,
  unitedKingdom,
  unitedStates,
];
