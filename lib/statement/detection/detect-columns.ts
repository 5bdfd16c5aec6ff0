import type { Task } from "@/lib/tasks/task";
import { type ColumnMapping, EMPTY_MAPPING } from "../column-mapping";
import { findDateFormats } from "./detect-date-format";
import type { DetectionContext } from "./detection-context";
import { guessMoneyColumns } from "./guess-money-columns";
import { listMoneyCandidates } from "./money-candidates";
import { pickDateColumn } from "./pick-date-column";
import { pickDescriptionColumns } from "./pick-description-columns";
import { pickCurrencyColumn, pickDirectionColumn, pickStatusColumn } from "./pick-marker-columns";
import { pickMoneyColumns } from "./pick-money-columns";
import { profileColumns } from "./profile-columns";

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
  const labelledColumns = pickMoneyColumns(candidates, accountCurrency, direction !== undefined);
  const guess = labelledColumns ? null : guessMoneyColumns(context, base, candidates);
  const withMoney = { ...base, ...(labelledColumns ?? guess?.columns) };
  await task.checkpoint(1);

  const directionColumn = withMoney.amountColumn === null ? null : (direction?.index ?? null);
  const currencyColumn =
    pickCurrencyColumn(profiles, candidates, withMoney, accountCurrency)?.index ?? null;
  const { amountColumn, debitColumn, creditColumn, balanceColumn, feeColumn, statusColumn } =
    withMoney;
  const usedColumns = [
    dateColumn,
    amountColumn,
    debitColumn,
    creditColumn,
    balanceColumn,
    feeColumn,
    statusColumn,
    currencyColumn,
  ];
  const unused = profiles.filter(({ index }) => !usedColumns.includes(index));
  const withoutDirection = unused.filter((profile) => profile !== direction);
  const descriptions = pickDescriptionColumns(withoutDirection);
  return {
    mapping: { ...withMoney, ...descriptions, directionColumn, currencyColumn },
    isAmountSettled: labelledColumns !== null || guess?.isSettled === true,
  };
}
