/** A4, in points. */
export const PAPER = { width: 595, height: 842, margin: 40 } as const;

/** In CSS pixels. The style sheet and the page breaks are both worked out from these. */
export const LAYOUT = {
  pageWidth: 684,
  pageHeight: 1010,
  font: 12,
  leading: 17,
  cellPadding: 8,
  sketch: 40,
  descriptionWidth: 284,
  partyWidth: 230,
  titleFont: 22,
  titleLeading: 28,
  titleWidth: 440,
} as const;

export const INK = { text: "#0b1c30", soft: "#464554", brand: "#4648d4", tint: "#eff4ff", rule: "#c7c4d7" };

/** Every rule is under `.sheet`, because a browser draws the pages inside the app's own document. */
export const STYLES = `
.sheet { width: ${LAYOUT.pageWidth}px; color: ${INK.text}; background: #fff;
  font: ${LAYOUT.font}px/${LAYOUT.leading}px "Helvetica Neue", Roboto, Arial, sans-serif;
  font-variant-ligatures: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.sheet + .sheet { page-break-before: always; }
.sheet * { box-sizing: border-box; }
.sheet .typed { white-space: pre-wrap; overflow-wrap: anywhere; }
.sheet .soft { color: ${INK.soft}; }
.sheet .caption { color: ${INK.soft}; font-size: 10px; font-weight: 700; text-transform: uppercase; }
.sheet header { display: flex; justify-content: space-between; padding-bottom: 12px; margin-bottom: 18px;
  border-bottom: 3px solid ${INK.brand}; }
.sheet .title { font-size: ${LAYOUT.titleFont}px; line-height: ${LAYOUT.titleLeading}px; font-weight: 700; }
.sheet .issuer { width: ${LAYOUT.titleWidth}px; }
.sheet .reference { text-align: right; }
.sheet .reference .title { color: ${INK.brand}; }
.sheet .stamp { color: #ba1a1a; text-transform: uppercase; }
.sheet .parties { display: flex; justify-content: space-between; margin-bottom: 22px; }
.sheet .party { width: ${LAYOUT.partyWidth}px; }
.sheet .dates { text-align: right; }
.sheet table { border-collapse: collapse; font: inherit; color: inherit; }
.sheet th, .sheet td { padding: ${LAYOUT.cellPadding}px 6px; text-align: right; vertical-align: top; }
.sheet tr { page-break-inside: avoid; }
.sheet .lines { width: 100%; }
.sheet .lines th { background: ${INK.tint}; white-space: nowrap; }
.sheet .lines td { border-bottom: 1px solid ${INK.rule}; }
.sheet .lines .left { text-align: left; }
.sheet .figure { white-space: nowrap; font-variant-numeric: tabular-nums; }
.sheet svg { display: block; }
.sheet .closing { display: flex; justify-content: space-between; align-items: flex-end; margin-top: 14px;
  page-break-inside: avoid; }
.sheet .signature { width: 280px; padding-top: 4px; border-top: 1px solid ${INK.soft}; }
.sheet .totals { min-width: 270px; margin-left: auto; }
.sheet .totals th, .sheet .totals td { padding: 5px 6px; font-weight: 400; }
.sheet .totals th { text-align: left; }
.sheet .totals .main > * { padding: 9px 6px; font-size: 15px; font-weight: 700; background: ${INK.tint}; }
`;
