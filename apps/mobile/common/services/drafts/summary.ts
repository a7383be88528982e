import { documentTotals } from "@bqs/domain/quotations";
import type { Draft, Revision } from "./draftBook";

interface DraftSummary {
  clientId: string;
  clientName: string;
  lineCount: number;
  total: number;
}

/** What a list shows of a draft that is not sent yet. */
export function summaryOf({ unsent }: Draft): DraftSummary {
  const { input, clientName } = unsent.at(-1) as Revision;
  const { clientId, lines, taxPct } = input;
  return { clientId, clientName, lineCount: lines.length, total: documentTotals(lines, taxPct ?? 0).total };
}
