import type { Task } from "@/lib/tasks/task";
import { type ColumnMapping, EMPTY_MAPPING, listMoneyColumns } from "../column-mapping";
import { findDateFormats } from "./detect-date-format";
import type { DetectionContext } from "./detection-context";
import { findBilledColumn } from "./find-billed-column";
import { guessMoneyColumns } from "./guess-money-columns";
import { listMoneyCandidates } from "./money-candidates";
import { pickDateColumn } from "./pick-date-column";
import { pickDescriptionColumns } from "./pick-description-columns";
import {
  marksBalance,
  pickCurrencyColumn,
  pickDirectionColumn,
  pickStatusColumn,
} from "./pick-marker-columns";
import { pickMoneyColumns } from "./pick-money-columns";
import { profileColumns } from "./profile-columns";
import { refineByBalance } from "./refine-by-balance";

type ColumnDetection = { mapping: ColumnMapping; isAmountSettled: boolean };

/** Gives each column its role. Values decide what a column can be, and headings choose among those. */
export async function detectColumns(
  context: DetectionContext,
  task: Task,
): Promise<ColumnDetection> {
  const { accountCurrency, headerRowIndex } = context;
  const profiles = await profileColumns(context, task);
  const dateColumn = pickDateColumn(profiles)?.index ?? null;
  const leadingContext = { ...context, dataRows: context.leadingRows };
  const [dateFormat = "day_first"] = await findDateFormats(leadingContext, dateColumn, task);
  const direction = pickDirectionColumn(profiles);
  const status = pickStatusColumn(profiles.filter((profile) => profile !== direction));
  const base = {
    ...EMPTY_MAPPING,
    headerRowIndex,
    dateColumn,
    dateFormat,
    statusColumn: status?.index ?? null,
  };
  await task.checkpoint(1);

  const candidates = listMoneyCandidates(profiles, dateColumn);
  const labelledColumns = pickMoneyColumns(
    profiles,
    candidates,
    accountCurrency,
    direction !== undefined,
  );
  const guess = labelledColumns ? null : guessMoneyColumns(context, base, candidates);
  const withMoney = { ...base, ...(labelledColumns ?? guess?.columns) };
  const amount = profiles[withMoney.amountColumn ?? -1];
  const billed = amount && findBilledColumn(amount, profiles, candidates, accountCurrency);
  if (billed && billed.index !== withMoney.balanceColumn) withMoney.amountColumn = billed.index;
  await task.checkpoint(1);

  const hasDirection =
    direction &&
    withMoney.amountColumn !== null &&
    !marksBalance(direction, withMoney.balanceColumn);
  const directionColumn = hasDirection ? direction.index : null;
  const currencyColumn =
    pickCurrencyColumn(profiles, candidates, withMoney, accountCurrency)?.index ?? null;
  const usedColumns = [
    dateColumn,
    base.statusColumn,
    currencyColumn,
    ...listMoneyColumns(withMoney),
  ];
  const texts = profiles.filter(({ index }) => !usedColumns.includes(index));
  // An amount heading over no amounts means that the header does not line up with the rows.
  const isHeaderShifted = guess !== null && profiles.some(({ concepts }) => concepts.has("amount"));
  const descriptions = pickDescriptionColumns(
    isHeaderShifted ? texts.map((profile) => ({ ...profile, concepts: new Set() })) : texts,
  );
  const mapping = { ...withMoney, ...descriptions, directionColumn, currencyColumn };
  return {
    mapping: refineByBalance(context, mapping, candidates),
    isAmountSettled: labelledColumns !== null || guess?.isSettled === true,
  };
}
