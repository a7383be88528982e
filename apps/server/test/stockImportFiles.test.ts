import { zipSync } from "fflate";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { readList } from "../src/modules/stock-import/reading";
import { aWorkbook } from "./support/stockImport";

async function read(content, { timeZone = "UTC", ...options } = {}) {
  const { rows, problems, notes, layout } = await readList({ file: Buffer.from(content), options, timeZone });
  const told = (findings) => findings.map(({ row, message }) => `${row}: ${message}`);
  return { items: rows.map(({ values }) => values), problems: told(problems), notes: told(notes), layout };
}

const ITEMS = [
  { name: "Porte en chêne, vitrée", sku: "007", qty: 1250, cost: 5323.54 },
  { name: "Poignée de fenêtre", sku: "H-1", qty: 12.5, cost: 4 },
];
const HEADINGS = "name;sku;qty;cost";
const ROWS = "Porte en chêne, vitrée;007;1.250;5323,54\nPoignée de fenêtre;H-1;12,5;4";
const LIST = `${HEADINGS}\n${ROWS}\n`;
const CELLS = [HEADINGS.split(";"), ...ITEMS.map(Object.values)];

describe("the same list, however it was saved", () => {
  it.each(
    Object.entries({
      semicolons: LIST,
      tabs: LIST.replaceAll(";", "\t"),
      "commas and quotes": `name,sku,qty,cost\n"Porte en chêne, vitrée","=""007""","1,250","$5,323.54"\nPoignée de fenêtre,H-1,12.5 pcs,USD 4`,
      "Excel's separator line": `\ufeffsep=;\r\n${LIST.replaceAll("\n", "\r\n")}`,
      "mixed line ends": LIST.replace("\n", "\r\n"),
      "a dividing line": LIST.replace("\n", "\n----;---\n"),
      "Unicode text": iconv.encode(LIST.replaceAll(";", "\t"), "utf16le", { addBOM: true }),
      "big-endian Unicode text": iconv.encode(LIST, "utf16be", { addBOM: true }),
      "a Windows code page": iconv.encode(
        LIST.replace("5323,54", "5 323,54 €").replace(/4\n/, "4,-"),
        "cp1252",
      ),
      "other headings": ` ITEM NAME ;Part no.;On hand;Unit cost (EUR)\n${ROWS}`,
      "titles and blank rows": `Stock\nDoors, windows, parts\n\n${HEADINGS}\n;;;\n${ROWS.replace("\n", "\n\n")}`,
      "a total and a remark": `${LIST}Total;;1.262,5;\n\nPrinted on 5 January`,
      "headings on every page": LIST.replace("\nPoig", `\n${HEADINGS}\nPoig`),
      xlsx: aWorkbook({ Notes: [["Ask Ann first"]], Stock: [["Stock list"], [], ...CELLS] }),
      "formulas with float noise": aWorkbook({
        Stock: CELLS.with(2, CELLS[2].with(2, { xml: "<f>A9-A8</f><v>12.500000000000071</v>" })),
      }),
    }),
  )("reads %s", async (_form, file) => {
    const { items, problems } = await read(file);
    expect({ items, problems }).toEqual({ items: ITEMS, problems: [] });
  });

  it("names every row that it skips", async () => {
    const { notes } = await read("Stock list\nName,Qty\nDoors,\nOak door,2\nTotal,2\n\nSigned: Ann");
    expect(notes).toEqual([
      '1: Skipped as a title: "Stock list".',
      '3: Skipped as a group\'s heading: "Doors".',
      '5: Skipped as a total: "Total".',
      '7: Skipped as a remark: "Signed: Ann".',
    ]);
  });
});

describe("what a file cannot tell", () => {
  it("asks for the decimal mark", async () => {
    const file = "name;qty\nHinge;3\nScrew;1.250";
    expect((await read(file)).problems).toEqual([
      '3: "1.250" could be 1.25 or 1250. Choose the file\'s decimal mark.',
    ]);
    expect((await read(file, { decimalMark: "," })).items[1].qty).toBe(1250);
    expect((await read(file, { decimalMark: "." })).items[1].qty).toBe(1.25);
  });

  it("asks between columns with one heading", async () => {
    const file = "Name,Price,Price\nHinge,3,4";
    expect((await read(file)).problems).toEqual([expect.stringContaining('"Price" and "Price (Column C)"')]);
    const { items } = await read(file, { mapping: { cost: "Price" } });
    expect(items).toEqual([{ name: "Hinge", cost: 3, price: 4 }]);
  });

  it("asks for the name's column under headings that it does not know", async () => {
    const file = "Tuote;Määrä\nSarana;3";
    expect((await read(file)).problems).toEqual(["1: Choose the column that holds the item's name."]);
    const { items } = await read(file, { mapping: { name: "tuote", qty: "Määrä" } });
    expect(items).toEqual([{ name: "Sarana", qty: 3 }]);
  });

  it("keeps the first row of a list without headings", async () => {
    const { items } = await read("Hinge,3\nStock,4", { mapping: { name: "Column A", qty: "Column B" } });
    expect(items.map(({ name }) => name)).toEqual(["Hinge", "Stock"]);
  });

  it("asks between sheets", async () => {
    const file = aWorkbook({ Old: CELLS.slice(0, 2), New: CELLS });
    expect((await read(file)).problems).toEqual([expect.stringContaining("Several sheets")]);
    expect(await read(file, { sheet: "New" })).toMatchObject({ items: ITEMS, problems: [] });
  });

  it.each([
    ["Europe/Berlin", "windows-1252", "Café door 900×2100 £"],
    ["UTC", "windows-1252", "Fenêtre élevée"],
    ["UTC", "windows-1252", "Rod Ø12"],
    ["UTC", "windows-1252", "Café"],
    ["Europe/Warsaw", "windows-1250", "Łącznik"],
    ["Europe/Prague", "windows-1250", "Dveře"],
    ["Europe/Kyiv", "windows-1251", "Двері"],
    ["Europe/Athens", "windows-1253", "Πόρτα"],
    ["Europe/Istanbul", "windows-1254", "Kapı"],
  ])("in %s reads %s, and says so: %s", async (timeZone, codePage, name) => {
    expect(await read(iconv.encode(`name\n${name}`, codePage), { timeZone })).toMatchObject({
      items: [{ name }],
      problems: [],
      notes: [expect.stringContaining(`2: "${name}" is read as ${codePage}.`)],
    });
  });

  it.each(["utf8", "cp1252"])(
    "reads a long %s list whose only accent is in its last row",
    async (encoding) => {
      const plain = Array.from({ length: 9000 }, (_, row) => `A plainly named window, number ${row}`);
      const { items } = await read(iconv.encode(["name", ...plain, "Tür"].join("\n"), encoding));
      expect(items.at(-1)).toEqual({ name: "Tür" });
    },
  );

  it.each([
    ["windows-1250", "Łącznik"],
    ["windows-1250", "Dubový rám"],
    ["windows-1251", "Дверь"],
    ["windows-1253", "Πόρτα"],
    ["windows-1254", "Kapı"],
    ["macintosh", "Poignée"],
    // These bytes are also valid UTF-8.
    ["windows-1252", "Screw 8×¾"],
  ])("asks about a file in %s, and takes the answer", async (encoding, name) => {
    const file = iconv.encode(`name\n${name}`, encoding);
    expect((await read(file)).problems).toEqual([expect.stringContaining("Choose the file's encoding.")]);
    expect(await read(file, { encoding })).toMatchObject({ items: [{ name }], problems: [] });
  });
});

describe("a row that cannot be read as it was meant", () => {
  it.each([
    ["Hinge,H1,lots", 'Quantity "lots" is not a number.'],
    ["Hinge,H1,3 boxes", 'Quantity "3 boxes" is not a number.'],
    ["Hinge,H1,-2", 'Quantity cannot be negative. The file has "-2".'],
    ["Hinge,H1,0.3333", 'Quantity can have at most 3 decimals. The file has "0.3333".'],
    ['Hinge,H1,"2,5"', 'Quantity "2,5" does not fit this file\'s decimal point.'],
    ["Hinge,4.00638E+12,1", "SKU 4.00638E+12 was shortened by the spreadsheet program."],
    [",H1,2", "Name is required."],
    ["Hinge, brass,7,2", "Has 4 cells under 3 headings. Put a value that holds the separator in quotes."],
  ])("%s", async (row, message) => {
    expect((await read(`Name,SKU,Qty\nBead,B1,1.5\n${row}`)).problems).toEqual([`3: ${message}`]);
  });

  it.each([
    [{ attributes: ' t="e"', xml: "<f>X1</f><v>#REF!</v>" }, "is a formula without a result (#REF!)."],
    [{ xml: "<f>1+1</f><v></v>" }, "is a formula without a result (#NOT CALCULATED)."],
    [
      { attributes: ' s="1"', xml: "<v>46393</v>" },
      "is the date 2027-01-06. Format the column as text and type it again.",
    ],
  ])("a workbook's cell %j", async (cell, message) => {
    const { problems } = await read(
      aWorkbook({
        Stock: [
          ["Name", "Qty"],
          ["Hinge", cell],
        ],
      }),
    );
    expect(problems).toEqual([`2: Quantity ${message}`]);
  });

  it("keeps a workbook's numeric SKU whole", async () => {
    const { items } = await read(
      aWorkbook({
        Stock: [
          ["Name", "SKU"],
          ["Hinge", 4006381333931],
        ],
      }),
    );
    expect(items).toEqual([{ name: "Hinge", sku: "4006381333931" }]);
  });
});

describe("a workbook's cells", () => {
  const styled = (style, value) => ({ attributes: ` s="${style}"`, xml: `<v>${value}</v>` });

  it("give a SKU as its format shows it, and a figure as it is stored", async () => {
    const rows = [
      ["Name", "SKU", "Cost"],
      ["Oak door", styled(2, 7), styled(2, 4.125)],
      ["Hinge", styled(3, 42), 1],
      ["Bolt", styled(4, 4006381333931), 1],
    ];
    expect(await read(aWorkbook({ Stock: rows }))).toMatchObject({
      items: [{ sku: "007", cost: 4.125 }, { sku: "B-0042" }, { sku: "4006381333931" }],
      problems: [],
    });
  });

  it("give a text once when it is stored twice", async () => {
    const twice = { attributes: ' t="inlineStr"', xml: "<v>Hinge</v><is><t>Hinge</t></is>" };
    expect((await read(aWorkbook({ Stock: [["Name"], [twice]] }))).items).toEqual([{ name: "Hinge" }]);
  });

  it("are read from shared and rich text, without addresses, and under a namespace's prefix", async () => {
    const shared =
      "<si><t>Name</t></si><si><r><t>Oak </t></r><r><t>&amp; ash_x000A_door</t></r><rPh><r><t>oku</t></r></rPh></si>";
    const sheet = `<row><c t="s"><v>0</v></c><c/><c t="str"><f>A1</f><v>Qty</v></c></row>
      <x:row><x:c t="s"><x:v>1</x:v></x:c><x:c r="C2"><x:v>2</x:v></x:c></x:row>`;
    expect((await read(aWorkbook({ Stock: sheet }, shared))).items).toEqual([
      { name: "Oak & ash\ndoor", qty: 2 },
    ]);
  });
});

const SHEET_ENTRY = { checksum: 16, size: 24 };

/** The archive's directory gives a wrong figure for the sheet, which is its last part. */
function aWorkbookWithWrong(figure) {
  const file = Buffer.from(aWorkbook({ Stock: "<row/>".repeat(50_000) }));
  file.writeUInt32LE(1000, file.lastIndexOf("504b0102", -1, "hex") + SHEET_ENTRY[figure]);
  return file;
}

it.each([
  ["a workbook that lies about its size", aWorkbookWithWrong("size"), /damaged/],
  ["a workbook that changed after it was saved", aWorkbookWithWrong("checksum"), /damaged/],
  ["endless nesting", aWorkbook({ Stock: "<a>".repeat(100) }), /too much to read/],
  [
    "an endless row of a workbook",
    aWorkbook({ Stock: `<row>${"<c/>".repeat(17_000)}</row>` }),
    /too much to read/,
  ],
  [
    "a long text that every row repeats",
    aWorkbook(
      { Stock: '<row><c t="s"><v>0</v></c></row>'.repeat(700) },
      `<si><t>${"x".repeat(30_000)}</t></si>`,
    ),
    /too much to read/,
  ],
  ["an endless line", ",".repeat(1_100_000), /too much to read/],
  ["an old Excel file", Buffer.from("d0cf11e0a1b11ae1", "hex"), /old \.xls/],
  ["an OpenDocument file", zipSync({ "content.xml": new Uint8Array(9) }), /\.ods/],
  ["half a workbook", aWorkbook({ Stock: CELLS }).subarray(0, 700), /damaged/],
  ["a picture", Buffer.from("89504e470d0a1a0a0000000d", "hex"), /not a CSV or xlsx/],
  ["a web page", "<html><table><tr><td>Name", /not a CSV or xlsx/],
  ["an open quote", 'Name,Qty\n"Hinge,2\nBolt,3', /Row 2 has a quotation mark/],
  ["endless empty rows", aWorkbook({ Stock: "<row/>".repeat(1_100_000) }), /20,000 rows/],
  ["a row past the last", aWorkbook({ Stock: '<row r="2e9"/>' }), /20,000 rows/],
  ["an endless cell", aWorkbook({ Stock: [["x".repeat(1_100_000)]] }), /too much to read/],
  ["too many columns", "a,".repeat(201), /at most 200 columns/],
  [
    "a stray cell",
    aWorkbook({ Stock: '<row r="900000"><c r="XFD900000"><v>1</v></c></row>' }),
    /200 columns, and row 900000/,
  ],
])("refuses %s", async (_what, file, message) => {
  await expect(read(file)).rejects.toThrow(message);
});
