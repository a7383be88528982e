import type { ReactElement, ReactNode } from "react";

/** Many views, one under another. Not a flex box, which lays out all of them again when one changes. */
export function Pile({ children }: { children: ReactNode }): ReactElement {
  return <div>{children}</div>;
}
