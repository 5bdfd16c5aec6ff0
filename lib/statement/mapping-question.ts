import type { IsoDate } from "@/lib/dates/iso-date";
import type { ColumnMapping } from "./column-mapping";

/** An answer is selected when the mapping already holds its `mappingPatch`. */
type Answer = { mappingPatch: Partial<ColumnMapping> };

/** "Is 03/04/2025 the 3rd of April or the 4th of March?" */
export type DateOrderQuestion = {
  kind: "date_order";
  example: { lineNumber: number; dateText: string; description: string };
  /** The preselected answer comes first. */
  answers: (Answer & { date: IsoDate })[];
};

/** "Was 27.40 at Juniper Noodle Bar money out or money in?" */
export type SignQuestion = {
  kind: "sign";
  example: {
    lineNumber: number;
    date: IsoDate;
    description: string;
    /** Always positive. */
    magnitudeMinor: number;
    currency: string;
  };
  /** The preselected answer comes first. */
  answers: (Answer & { direction: "out" | "in" })[];
};

/** The user must choose or confirm the listed columns. */
type ColumnsQuestion = {
  kind: "columns";
  unsettledRoles: ("date" | "description" | "amount")[];
};

/** Something that the file does not settle. */
export type MappingQuestion = DateOrderQuestion | SignQuestion | ColumnsQuestion;
