import { PAPER } from "@bqs/domain/documents";
import { download } from "./download.web";

/** Draws one sheet at a time, because a canvas of the whole document can pass a browser's size limit. */
async function draw(html: string): Promise<Blob> {
  const { default: html2pdf } = await import("html2pdf.js");
  const page = new DOMParser().parseFromString(html, "text/html");
  const styles = [...page.querySelectorAll("style")];
  const worker = html2pdf().set({
    margin: PAPER.margin,
    image: { type: "jpeg", quality: 0.92 },
    // Without the app's own screens to copy, a sheet is drawn much sooner.
    html2canvas: { scale: 2, logging: false, ignoreElements: (element: Element) => element.id === "root" },
    jsPDF: { unit: "pt", format: "a4" },
  });

  let drawn = worker;
  page.querySelectorAll(".sheet").forEach((sheet, index) => {
    const source = document.createElement("div");
    source.append(...styles.map((style) => style.cloneNode(true)), sheet);
    // The library's types call this a promise; it is the same chain of steps.
    if (index > 0)
      drawn = drawn.get("pdf", (pdf: { addPage(): void }) => pdf.addPage()) as unknown as typeof worker;
    drawn = drawn.from(source).toContainer().toCanvas().toPdf();
  });
  return drawn.outputPdf("blob");
}

/** Opens the share sheet with the PDF, or downloads it where the browser shares no files. */
export async function sharePdf(html: string, fileName: string): Promise<void> {
  const file = new File([await draw(html)], fileName, { type: "application/pdf" });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file], title: fileName });
  } catch (error) {
    // Closing the sheet is no failure. A browser refuses to open it when the tap was too long ago.
    if (!(error instanceof DOMException && error.name === "AbortError")) download(file);
  }
}
