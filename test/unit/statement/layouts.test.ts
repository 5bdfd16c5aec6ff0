import americas from "./layouts/americas.json";
import amounts from "./layouts/amounts.json";
import asiaAfricaOceania from "./layouts/asia-africa-oceania.json";
import europe from "./layouts/europe.json";
import indirectEvidence from "./layouts/indirect-evidence.json";
import irregular from "./layouts/irregular.json";
import structures from "./layouts/structures.json";
import { readStatement } from "./read-statement";

// The layouts follow the conventions of real banks; their rows are invented. An expected row is
// the date, the amount in minor units and the first part of the description.
it.each([
  ...americas,
  ...europe,
  ...asiaAfricaOceania,
  ...irregular,
  ...amounts,
  ...structures,
  ...indirectEvidence,
])("reads $name", async (layout) => {
  const { rows, errors, questionKinds } = await readStatement(layout.lines, layout);
  expect({
    rows: rows.map((row) => `${row.date} ${row.amountMinor} ${row.description.split(" · ")[0]}`),
    currencies: [...new Set(rows.map(({ currency }) => currency))],
    errors,
    questionKinds,
  }).toEqual({
    rows: layout.rows,
    currencies: [layout.accountCurrency],
    errors: [],
    questionKinds: layout.questionKinds,
  });
});
