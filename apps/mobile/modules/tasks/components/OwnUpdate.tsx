import type { ComponentProps, ReactElement } from "react";
import { isRowOf, isUnsent, useListedAbout, usePhotoUri } from "@/common/services/queue";
import { EntryTag } from "@/modules/outbox";
import { UpdateEntry } from "./UpdateEntry";

/** An update of a task's history, with whatever of it has not left this phone. */
export function OwnUpdate(props: ComponentProps<typeof UpdateEntry>): ReactElement {
  const { update } = props;
  const entry = useListedAbout(update.taskId).find((listed) => isUnsent(listed) && isRowOf(listed, update));
  const localPhotoUri = usePhotoUri(entry?.photo);
  return <UpdateEntry {...props} localPhotoUri={localPhotoUri} mark={entry && <EntryTag entry={entry} />} />;
}
