import type { ComponentProps, ReactNode } from "react";
import { Page } from "./Page";
import { NotLoaded, type Loaded } from "./States";

/** For a screen that draws its own Page from one record. Until that is there, a Page with this title stands in. */
export function LoadedPage<Data>({
  title,
  query,
  fresh,
  children,
}: ComponentProps<typeof Loaded<Data>> & { title: string }): ReactNode {
  if (query.data !== undefined && (!fresh || query.isFetchedAfterMount)) return children(query.data);
  return (
    <Page title={title}>
      <NotLoaded error={query.error} refetch={query.refetch} />
    </Page>
  );
}
