import { type Day, Money } from "../common";
import { Markup, markup } from "./markup";
import { breakIntoPages, type Space, wrapText } from "./pages";
import { LAYOUT, PAPER, STYLES } from "./styles";
import { figureCells, type Figures, figuresIn, linesTable } from "./table";
import type { PrintedDocument } from "./types";

const WORDS = {
  quotation: { title: "Quotation", client: "Prepared for", deadline: "Valid until" },
  invoice: { title: "Invoice", client: "Bill to", deadline: "Due date" },
} as const;

/** Heights in CSS pixels of what does not grow with the text, with some to spare. */
const FIXED = { headerEdges: 33, reference: 62, tableHeading: 44, partyEdges: 39, dates: 68, closing: 170 };
/** The characters that the figure columns hold before they take width from the description. */
const FIGURE_CHARACTERS = [5, 10, 7, 11];
const DIGIT_WIDTH = 7;

function partyTexts({ business, client }: PrintedDocument): { from: string; to: string } {
  const taxNumber = business.taxNumber && `Tax no. ${business.taxNumber}`;
  const joined = (...parts: string[]): string => parts.filter(Boolean).join("\n");
  return {
    from: joined(business.address, business.phone, taxNumber),
    to: joined(client.address, client.phone),
  };
}

function spaceFor(document: PrintedDocument, figures: Figures): Space {
  const { from, to } = partyTexts(document);
  const nameLines = wrapText(document.business.name, LAYOUT.titleWidth / LAYOUT.titleFont).length;
  const partyHeight = (text: string): number =>
    wrapText(text, LAYOUT.partyWidth / LAYOUT.font).length * LAYOUT.leading;
  const cells = document.lines.map((line) => figureCells(line, figures));
  const extraCharacters = FIGURE_CHARACTERS.map(
    (held, column) => Math.max(held, ...cells.map((row) => row[column]?.length ?? 0)) - held,
  ).reduce((sum, extra) => sum + extra);
  const header = FIXED.headerEdges + Math.max(FIXED.reference, nameLines * LAYOUT.titleLeading);
  return {
    page: LAYOUT.pageHeight - header - FIXED.tableHeading,
    opening:
      FIXED.partyEdges +
      Math.max(FIXED.dates, partyHeight(from), partyHeight(`${document.client.name}\n${to}`)),
    closing: FIXED.closing,
    descriptionWidth: LAYOUT.descriptionWidth - extraCharacters * DIGIT_WIDTH,
  };
}

function header({ kind, number, business, stamp }: PrintedDocument, page: number, pages: number): Markup {
  return markup`<header><div class="issuer title typed">${business.name}</div>
    <div class="reference"><div class="title">${WORDS[kind].title}</div>
      <b>${stamp && markup`<span class="stamp">${stamp}</span> `}${number}</b>
      ${pages > 1 && markup`<div class="soft">Page ${page} of ${pages}</div>`}</div></header>`;
}

function parties(document: PrintedDocument, locale: string): Markup {
  const { from, to } = partyTexts(document);
  const words = WORDS[document.kind];
  const dates = new Intl.DateTimeFormat(locale, {
    day: "numeric",
    month: "short",
    year: "numeric",
    timeZone: "UTC",
  });
  const dated = (caption: string, day: Day): Markup =>
    markup`<div class="caption">${caption}</div><div>${dates.format(new Date(day))}</div>`;
  return markup`<div class="parties">
    <div class="party"><div class="caption">${words.client}</div>
      <div class="typed"><b>${document.client.name}</b></div><div class="typed">${to}</div></div>
    ${from && markup`<div class="party"><div class="caption">From</div><div class="typed">${from}</div></div>`}
    <div class="dates">${dated("Date", document.issueDate)}${dated(words.deadline, document.deadline)}</div>
  </div>`;
}

function closing(document: PrintedDocument, { amount, plain }: Figures): Markup {
  const { kind, business, subtotal, taxPct, taxTotal, total, paid } = document;
  const sum = (label: string, value: number, look = ""): Markup =>
    markup`<tr class="${look}"><th>${label}</th><td class="figure">${amount(value)}</td></tr>`;
  return markup`<div class="closing">
    ${kind === "quotation" && markup`<div class="signature soft">Accepted by (name, signature and date)</div>`}
    <table class="totals">
      ${sum("Subtotal", subtotal)}${sum(`Tax ${plain(taxPct)}%`, taxTotal)}
      ${sum(`Total (${business.currency})`, total, "main")}
      ${paid !== undefined && [sum("Paid", paid), sum("Balance due", Money.minus(total, paid), "main")]}
    </table></div>`;
}

/** A whole HTML page with one `.sheet` for each sheet of A4. `locale` shapes the numbers and dates. */
export function documentHtml(document: PrintedDocument, locale: string): string {
  const figures = figuresIn(locale);
  const pages = breakIntoPages(document.lines, spaceFor(document, figures));
  const sheets = pages.map(
    (rows, index) => markup`<section class="sheet">
      ${header(document, index + 1, pages.length)}
      ${index === 0 && parties(document, locale)}
      ${rows.length > 0 && linesTable(rows, figures)}
      ${index === pages.length - 1 && closing(document, figures)}
    </section>`,
  );
  return markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
    <title>${WORDS[document.kind].title} ${document.number}</title>
    <style>@page { size: A4; margin: ${PAPER.margin}pt; }${new Markup(STYLES)}</style>
    </head><body style="margin: 0">${sheets}</body></html>`.source;
}

/** Such as `Quotation-Q-0001.pdf`. It holds nothing that a user typed. */
export function documentFileName({ kind, number }: Pick<PrintedDocument, "kind" | "number">): string {
  return `${WORDS[kind].title}-${number}.pdf`;
}
