import { useEffect, useState } from "react";
import { photoShelf } from "../../platform/photoShelf";

/** An address at which a queued photo can be shown. */
export function usePhotoUri(name: string | undefined): string | undefined {
  const [lent, setLent] = useState<{ name: string; uri: string }>();
  useEffect(() => (name ? photoShelf.lend(name, (uri) => setLent({ name, uri })) : undefined), [name]);
  return lent && lent.name === name ? lent.uri : undefined;
}
