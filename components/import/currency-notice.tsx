import Coins from "lucide-react-native/icons/coins";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import type { Account } from "@/lib/db/schema/accounts";
import type { ParsedStatement } from "@/lib/statement/parsed-statement";

type CurrencyNoticeProps = { statement: ParsedStatement; account: Account };

/** Renders nothing unless the file names a currency other than the account's. */
export function CurrencyNotice({ statement, account }: CurrencyNoticeProps): ReactNode {
  const { t } = useTranslation();
  const fileCurrency = statement.statementCurrency;
  if (fileCurrency === null || fileCurrency === account.currency) return null;
  const isKept = statement.rows.some(({ currency }) => currency === fileCurrency);
  return (
    <Banner
      icon={Coins}
      tone="warning"
      message={t("import.currencyNotice.message", {
        fileCurrency,
        accountName: account.name,
        accountCurrency: account.currency,
      })}
      detail={t("import.currencyNotice.detail", {
        rowCurrency: isKept ? fileCurrency : account.currency,
      })}
    />
  );
}
