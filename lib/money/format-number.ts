export type NumberFormatter = {
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  /** Formats 0.4 as "40%". A positive ratio that rounds to zero is "<1%". */
  formatPercent: (ratio: number) => string;
};

export function createNumberFormatter(locale: string): NumberFormatter {
  const percentFormat = new Intl.NumberFormat(locale, { style: "percent" });
  return {
    formatNumber: (value, maximumFractionDigits = 0) =>
      new Intl.NumberFormat(locale, { maximumFractionDigits }).format(value),
    formatPercent: (ratio) =>
      ratio > 0 && ratio < 0.005 ? `<${percentFormat.format(0.01)}` : percentFormat.format(ratio),
  };
}
