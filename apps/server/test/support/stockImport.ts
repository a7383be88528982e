import { strToU8, zipSync } from "fflate";

/** Gives any answer, a refusal too. */
export async function sendList(owner, file, { mapping = undefined, key = undefined, ...query } = {}) {
  const form = new FormData();
  form.append("file", new Blob([file]), "stock.csv");
  if (mapping) form.append("mapping", JSON.stringify(mapping));
  const encoded = new Response(form);
  const headers = { "content-type": encoded.headers.get("content-type") };
  const body = Buffer.from(await encoded.arrayBuffer());
  return owner.send("POST", `/stock-items/import?${new URLSearchParams(query)}`, body, { key, headers });
}

export async function importList(owner, file, options = {}) {
  const { status, body } = await sendList(owner, file, options);
  if (status !== 200) throw new Error(`The import answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

function cellXml(cell, address) {
  if (cell === null) return "";
  if (typeof cell === "number") return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === "string") return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return `<c r="${address}"${cell.attributes ?? ""}>${cell.xml}</c>`;
}

const rowXml = (cells, at) =>
  `<row r="${at + 1}">${cells.map((cell, place) => cellXml(cell, String.fromCharCode(65 + place) + (at + 1))).join("")}</row>`;

/**
 * An xlsx file. A sheet is rows of text, numbers and `{ attributes, xml }`, or its own XML.
 * Style 1 is a date, 2 is `000`, 3 is `"B-"0000` and 4 is scientific.
 */
export function aWorkbook(sheets, sharedStrings = "") {
  const names = Object.keys(sheets);
  const relationship = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const each = (write) => names.map(write).join("");
  const parts = {
    "xl/workbook.xml": `<workbook xmlns:r="${relationship}"><sheets>${each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${["styles", "sharedStrings"].map((kind) => `<Relationship Id="r${kind}" Type="${relationship}/${kind}" Target="/xl/${kind}.xml"/>`).join("")}${each((_name, at) => `<Relationship Id="s${at}" Type="${relationship}/worksheet" Target="worksheets/s${at}.xml"/>`)}</Relationships>`,
    "xl/styles.xml": `<styleSheet>
      <numFmts><numFmt numFmtId="164" formatCode="000"/><numFmt numFmtId="165" formatCode="&quot;B-&quot;0000"/></numFmts>
      <cellXfs>${[0, 14, 164, 165, 11].map((id) => `<xf numFmtId="${id}"/>`).join("")}</cellXfs></styleSheet>`,
    "xl/sharedStrings.xml": `<sst>${sharedStrings}</sst>`,
  };
  names.forEach((name, at) => {
    const rows = typeof sheets[name] === "string" ? sheets[name] : sheets[name].map(rowXml).join("");
    parts[`xl/worksheets/s${at}.xml`] = `<worksheet><sheetData>${rows}</sheetData></worksheet>`;
  });
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}
