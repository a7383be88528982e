import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useUser } from "../../services/session";
import { mayOpen } from "./places";

interface Props {
  route: { name: string };
  children: ReactElement;
}

function RoleGate({ route, children }: Props): ReactElement {
  return mayOpen(route.name, useUser()) ? children : <Redirect href="/" />;
}

/** A navigator's `screenLayout`: whoever opens an address that is not theirs lands on Home. */
export const gateByRole = ({ route, children }: Props): ReactElement => (
  <RoleGate route={route}>{children}</RoleGate>
);
