import type { RecognisedLine } from "@/lib/screenshot/recognised-line";

const CANNED_ROWS = [
  { date: "Today", merchant: "Green Basket Supermarket", amount: "-42.18" },
  { merchant: "Coffee Corner", amount: "-4.60" },
  { date: "Yesterday", merchant: "Metro Transit", amount: "-3.20" },
  { merchant: "Linden Pharmacy", amount: "-12.95" },
  { merchant: "Paper & Thread refund", amount: "+25.00" },
];

/** Stands in for the phone's text recognition. Its lines make exactly five rows. */
export async function recogniseCannedText(): Promise<RecognisedLine[]> {
  return CANNED_ROWS.flatMap(({ date, merchant, amount }, index) => {
    const y = 400 + index * 240;
    return [
      ...(date ? [{ text: date, x: 48, y: y - 100, height: 36 }] : []),
      { text: merchant, x: 190, y, height: 42 },
      { text: amount, x: 920, y, height: 42 },
    ];
  });
}
