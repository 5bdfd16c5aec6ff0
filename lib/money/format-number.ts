export type NumberFormatter = {
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  /** Formats 0.4 as "40%". A part never rounds to nothing or to the whole: "<1%", ">99%". */
  formatPercent: (ratio: number) => string;
};

export function createNumberFormatter(locale: string): NumberFormatter {
  const percentFormat = new Intl.NumberFormat(locale, { style: "percent" });
  return {
    formatNumber: (value, maximumFractionDigits = 0) =>
      new Intl.NumberFormat(locale, { maximumFractionDigits }).format(value),
    formatPercent(ratio) {
      if (ratio > 0 && ratio < 0.005) return `<${percentFormat.format(0.01)}`;
      if (ratio >= 0.995 && ratio < 1) return `>${percentFormat.format(0.99)}`;
      return percentFormat.format(ratio);
    },
  };
}
