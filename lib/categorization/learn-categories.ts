import { groupBy } from "@/lib/collections";

const MINIMUM_ASSIGNMENT_COUNT = 2;

export type ManualAssignment = {
  normalizedMerchant: string;
  categoryId: string;
  assignmentCount: number;
};

/** Maps each merchant key to its most frequent manual category id. A tie learns nothing. */
export function learnCategories(manualAssignments: ManualAssignment[]): Map<string, string> {
  const categoryIdsByMerchant = new Map<string, string>();
  const groups = groupBy(manualAssignments, (assignment) => assignment.normalizedMerchant);
  for (const [normalizedMerchant, assignments] of groups) {
    const [first, second] = assignments.sort(
      (left, right) => right.assignmentCount - left.assignmentCount,
    );
    if (!first || first.assignmentCount < MINIMUM_ASSIGNMENT_COUNT) continue;
    if (first.assignmentCount === second?.assignmentCount) continue;
    categoryIdsByMerchant.set(normalizedMerchant, first.categoryId);
  }
  return categoryIdsByMerchant;
}
