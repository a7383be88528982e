import {
  LEAD_STATUSES,
  type Client,
  type ClientChanges,
  type ClientDetail,
  type ClientInput,
  type ClientPage,
  type ClientQuery,
  type LeadStatus,
} from "@bqs/domain/clients";
import { fold, tally } from "@bqs/domain/common";
import type { ReadContext, WriteContext } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";
import { fetchPage, matchesSearch } from "../../common/database/paging";
import { updateRow } from "../../common/database/rows";
import type { Row } from "../../common/database/types";
import { conflict, found } from "../../common/errors";

const toClient = (row: Row<"clients">): Client => ({ ...row, archived: row.archived === 1 });

/** The bare digits let a phone number be found however it was spaced. */
function searchColumns({
  name,
  phone,
  address,
}: Pick<Client, "name" | "phone" | "address">): Pick<Row<"clients">, "sortName" | "search"> {
  return { sortName: fold(name), search: fold(name, phone, phone.replace(/\D/g, ""), address) };
}

export async function listClients({ db, caller }: ReadContext, query: ClientQuery): Promise<ClientPage> {
  let matching = db
    .selectFrom("clients")
    .where("businessId", "=", caller.businessId)
    .where("archived", "=", toBit(query.archived));
  if (query.q) matching = matching.where(matchesSearch(query.q, "search"));
  const wanted = query.leadStatus ? matching.where("leadStatus", "=", query.leadStatus) : matching;
  const rows = await fetchPage(wanted.selectAll(), { by: ["sortName", "id"], direction: "asc" }, query);
  const page = { ...rows, items: rows.items.map(toClient) };
  if (query.cursor) return page;

  const stages = matching
    .select(["leadStatus as status", db.fn.countAll<number>().as("count")])
    .groupBy("leadStatus");
  return { ...page, counts: tally(LEAD_STATUSES, await stages.execute()) };
}

export async function getClient({ db, caller }: ReadContext, id: string): Promise<ClientDetail> {
  const row = await db
    .selectFrom("clients")
    .selectAll()
    .select(({ or, exists, selectFrom }) =>
      or([
        exists(selectFrom("quotations").select("id").where("clientId", "=", id)),
        exists(selectFrom("invoices").select("id").where("clientId", "=", id)),
      ]).as("hasDocuments"),
    )
    .where("id", "=", id)
    .where("businessId", "=", caller.businessId)
    .executeTakeFirst();
  const { hasDocuments, ...client } = found(row, "That client");
  return { ...toClient(client), deletable: !hasDocuments };
}

export async function addClient(context: WriteContext, input: ClientInput): Promise<ClientDetail> {
  const { db, caller, now } = context;
  const id = newId();
  const client = { phone: "", address: "", notes: "", source: "", leadStatus: "new" as const, ...input };
  await db
    .insertInto("clients")
    .values({
      ...client,
      ...searchColumns(client),
      id,
      businessId: caller.businessId,
      createdBy: caller.id,
      createdAt: now,
      archived: 0,
    })
    .execute();
  context.changed("clients");
  return getClient(context, id);
}

export async function changeClient(
  context: WriteContext,
  id: string,
  changes: ClientChanges,
): Promise<ClientDetail> {
  const before = await getClient(context, id);
  const after = { ...before, ...changes };
  await updateRow(context.db, "clients", {
    id,
    ...changes,
    ...searchColumns(after),
    archived: toBit(after.archived),
  });
  context.changed("clients");
  if (after.name !== before.name || after.phone !== before.phone) await announceNewContact(context, id);
  return after;
}

/** Documents and tasks show the client's name and phone. */
async function announceNewContact({ db, changed }: WriteContext, id: string): Promise<void> {
  const assignees = await db
    .selectFrom("tasks")
    .innerJoin("projects", "projects.id", "tasks.projectId")
    .select("tasks.assigneeId")
    .distinct()
    .where("projects.clientId", "=", id)
    .execute();
  changed("tasks", ...assignees.map(({ assigneeId }) => assigneeId));
  for (const resource of ["quotations", "projects", "invoices"] as const) changed(resource);
}

export async function setLeadStatus(
  context: WriteContext,
  id: string,
  leadStatus: LeadStatus,
): Promise<void> {
  await updateRow(context.db, "clients", { id, leadStatus });
  context.changed("clients");
}

export async function deleteClient(context: WriteContext, id: string): Promise<void> {
  const { name, deletable } = await getClient(context, id);
  if (!deletable) throw conflict("has_documents", `${name} has documents, and can only be archived.`);
  await context.db.deleteFrom("clients").where("id", "=", id).execute();
  context.changed("clients");
}
