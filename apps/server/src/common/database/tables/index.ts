import type { AccountsTables } from "./accounts";
import type { AlertsTables } from "./alerts";
import type { AttendanceTables } from "./attendance";
import type { ClientsTables } from "./clients";
import type { InvoicesTables } from "./invoices";
import type { LeaveTables } from "./leave";
import type { LedgerTables } from "./ledger";
import type { PlumbingTables } from "./plumbing";
import type { ProjectsTables } from "./projects";
import type { QuotationsTables } from "./quotations";
import type { StockTables } from "./stock";
import type { TasksTables } from "./tasks";

/** Money, prices, quantities and percentages are stored in steps of their `Scale`. */
export type Tables = AccountsTables &
  PlumbingTables &
  AlertsTables &
  ClientsTables &
  QuotationsTables &
  ProjectsTables &
  TasksTables &
  StockTables &
  InvoicesTables &
  LedgerTables &
  AttendanceTables &
  LeaveTables;
