import { clientChanges, clientDetail, clientInput, clientPage, clientQuery } from "@bqs/domain/clients";
import type { Router } from "../../common/http/router";
import { addClient, changeClient, deleteClient, getClient, listClients } from "./service";

export function clientsRoutes(router: Router): void {
  router.read(
    "GET /clients",
    { who: "seller", summary: "List clients by name", query: clientQuery, reply: clientPage },
    (context, { query }) => listClients(context, query),
  );
  router.read(
    "GET /clients/:id",
    { who: "seller", summary: "Read a client", reply: clientDetail },
    (context, { id }) => getClient(context, id),
  );
  router.write(
    "POST /clients",
    { who: "seller", summary: "Add a client", body: clientInput, reply: clientDetail, status: 201 },
    (context, { body }) => addClient(context, body),
  );
  router.write(
    "PATCH /clients/:id",
    { who: "seller", summary: "Edit, archive or restore a client", body: clientChanges, reply: clientDetail },
    (context, { id, body }) => changeClient(context, id, body),
  );
  router.write(
    "DELETE /clients/:id",
    { who: "seller", summary: "Delete a client who has no documents" },
    (context, { id }) => deleteClient(context, id),
  );
}
