import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import common from "./en/common";
import accounts from "./en/accounts";
import alerts from "./en/alerts";
import attendance from "./en/attendance";
import clients from "./en/clients";
import home from "./en/home";
import invoices from "./en/invoices";
import leave from "./en/leave";
import ledger from "./en/ledger";
import offline from "./en/offline";
import outbox from "./en/outbox";
import photos from "./en/photos";
import projects from "./en/projects";
import quotations from "./en/quotations";
import reports from "./en/reports";
import settings from "./en/settings";
import stock from "./en/stock";
import stockImport from "./en/stockImport";
import tasks from "./en/tasks";
import team from "./en/team";

const en = {
  common,
  accounts,
  alerts,
  attendance,
  clients,
  home,
  invoices,
  leave,
  ledger,
  offline,
  outbox,
  photos,
  projects,
  quotations,
  reports,
  settings,
  stock,
  stockImport,
  tasks,
  team,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// React escapes what it shows.
void i18next.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
