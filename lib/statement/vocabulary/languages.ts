import ar from "@/locales/statement/ar.json";
import bg from "@/locales/statement/bg.json";
import cs from "@/locales/statement/cs.json";
import da from "@/locales/statement/da.json";
import de from "@/locales/statement/de.json";
import el from "@/locales/statement/el.json";
import en from "@/locales/statement/en.json";
import es from "@/locales/statement/es.json";
import et from "@/locales/statement/et.json";
import fi from "@/locales/statement/fi.json";
import fr from "@/locales/statement/fr.json";
import he from "@/locales/statement/he.json";
import hr from "@/locales/statement/hr.json";
import hu from "@/locales/statement/hu.json";
import hy from "@/locales/statement/hy.json";
import id from "@/locales/statement/id.json";
import is from "@/locales/statement/is.json";
import it from "@/locales/statement/it.json";
import ja from "@/locales/statement/ja.json";
import ko from "@/locales/statement/ko.json";
import lt from "@/locales/statement/lt.json";
import lv from "@/locales/statement/lv.json";
import nb from "@/locales/statement/nb.json";
import nl from "@/locales/statement/nl.json";
import pl from "@/locales/statement/pl.json";
import pt from "@/locales/statement/pt.json";
import ro from "@/locales/statement/ro.json";
import ru from "@/locales/statement/ru.json";
import sv from "@/locales/statement/sv.json";
import th from "@/locales/statement/th.json";
import tr from "@/locales/statement/tr.json";
import uk from "@/locales/statement/uk.json";
import vi from "@/locales/statement/vi.json";
import zh from "@/locales/statement/zh.json";

/** What a word in a column heading says about the column. */
export type HeaderConcept =
  | "date"
  | "secondaryDate"
  | "amount"
  | "debit"
  | "credit"
  /** "Payments" is money out beside "Deposits", and money in beside "Charges". */
  | "eitherSide"
  | "balance"
  | "total"
  | "fee"
  | "net"
  /** The figure leaves out the fee, although its heading may say "total". */
  | "gross"
  | "original"
  | "billed"
  | "currency"
  | "direction"
  | "status"
  | "counterparty"
  | "payer"
  | "payee"
  | "name"
  | "description"
  | "memo"
  | "type"
  | "reference"
  /** A bare "Code" is a free-text field of a payment in some countries. */
  | "code"
  /** The column's figures are cents or pence. */
  | "minorUnit"
  /** The column says whether the row is a debit, a credit or neither. */
  | "balanceImpact"
  /** The column is filled only for a payment that was declined. */
  | "declineReason"
  /** The file is a broker's. */
  | "security"
  | "card"
  /** The file is a bank account's, unless another heading names a card. */
  | "bankAccount"
  /** A time of day, which some files write together with the date. */
  | "time"
  | "unrelated";

/** What a phrase in a row says about the row. */
export type MarkerKind =
  | "balance"
  | "total"
  /** Joins a balance or total phrase to its date: "as of". */
  | "suffix"
  | "pending"
  /** One word that precedes the description of a pending row, or is its type. */
  | "pendingPrefix"
  | "declined"
  | "reverted"
  | "completed"
  | "debit"
  | "credit"
  /** A transaction type that is always spending. */
  | "purchase"
  | "income"
  | "cardPayment"
  /** A `cardPayment` phrase that only the card's issuer writes, and never the paying bank. */
  | "paymentReceipt";

type Language = {
  headers: Partial<Record<HeaderConcept, string[]>>;
  markers: Partial<Record<MarkerKind, string[]>>;
  /** Twelve lists of spellings, from January. */
  months?: string[][];
  /** Words of more than three letters that may accompany a date. */
  dateWords?: string[];
  /** Local names and symbols by ISO 4217 code. */
  currencies?: Record<string, string[]>;
};

/** An earlier language wins where a month abbreviation is shared. */
export const LANGUAGES: Language[] = [
  en,
  de,
  fr,
  es,
  pt,
  it,
  nl,
  sv,
  nb,
  da,
  fi,
  pl,
  cs,
  hu,
  lt,
  et,
  lv,
  ro,
  el,
  tr,
  ru,
  uk,
  he,
  ar,
  id,
  vi,
  th,
  hy,
  hr,
  bg,
  is,
  ja,
  ko,
  zh,
];
