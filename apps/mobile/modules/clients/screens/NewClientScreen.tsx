import type { ReactElement } from "react";
import { ClientForm } from "../components/ClientForm";

export function NewClientScreen(): ReactElement {
  return <ClientForm />;
}
