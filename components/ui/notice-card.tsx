import type { ReactNode } from "react";
import { ListCard } from "./card";
import { ListRow } from "./list-row";

export type Notice = { leading: ReactNode; title: string; subtitle: string; onPress: () => void };

/** One card for all of `notices` that apply, or nothing when none does. */
export function NoticeCard({ notices }: { notices: (Notice | null)[] }): ReactNode {
  const rows = notices
    .filter((notice) => notice !== null)
    .map((notice) => <ListRow key={notice.title} {...notice} isMultiline hasChevron />);
  return rows.length > 0 && <ListCard>{rows}</ListCard>;
}
