import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { documentFileName, documentHtml } from ".";
import { breakIntoPages } from "./pages";

const aLine = (description: string) => ({
  description,
  widthMm: 900,
  heightMm: 2100,
  qty: 1,
  unitPrice: 5,
  discountPct: 0,
  lineTotal: 5,
});

describe("a printed document", () => {
  it("keeps every character of every line, once and in order, across page breaks", () => {
    const word = fc.oneof(fc.string({ unit: "grapheme", maxLength: 60 }), fc.constant("\n"));
    const description = fc.array(word, { maxLength: 120, size: "max" }).map((words) => words.join(" "));
    const space = { page: 870, opening: 120, closing: 170, descriptionWidth: 284 };
    const visible = (texts: string[]) => texts.join("").replace(/\s/g, "");
    fc.assert(
      fc.property(fc.array(description, { maxLength: 6 }), (descriptions) => {
        const rows = breakIntoPages(descriptions.map(aLine), space).flat();
        expect(visible(rows.map((row) => row.text))).toBe(visible(descriptions));
        expect(rows.filter((row) => !row.continued)).toHaveLength(descriptions.length);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it("escapes whatever users typed", () => {
    const typed = "<i>&";
    const party = { name: typed, address: typed, phone: typed };
    const html = documentHtml(
      {
        kind: "quotation",
        number: "Q-0001",
        business: { ...party, taxNumber: typed, currency: "EUR" },
        client: party,
        issueDate: "2027-01-06",
        deadline: "2027-02-05",
        lines: [aLine(typed)],
        subtotal: 5,
        taxPct: 0,
        taxTotal: 0,
        total: 5,
      },
      "de-DE",
    );
    expect(html).not.toContain("<i>");
    expect(html.match(/&#60;i&#62;&#38;/g)).toHaveLength(8);
    expect(html).toContain("5,00");
  });

  it("is named after its number", () => {
    expect(documentFileName({ kind: "invoice", number: "INV-0007" })).toBe("Invoice-INV-0007.pdf");
  });
});
