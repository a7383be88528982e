import type {
  Client,
  ClientChanges,
  ClientDetail,
  ClientInput,
  ClientPage,
  LeadStatus,
} from "@bqs/domain/clients";
import type { UseQueryResult } from "@tanstack/react-query";
import { api, useServerData, useServerList, type ServerList } from "@/common/services";

export function useClients(filters: {
  q: string;
  leadStatus?: LeadStatus;
  archived?: boolean;
}): ServerList<Client, ClientPage> {
  return useServerList<Client, Pick<ClientPage, "counts">>("/clients", filters);
}

export function useClient(id: string | null | undefined): UseQueryResult<ClientDetail> {
  return useServerData<ClientDetail>(id ? `/clients/${id}` : null);
}

export const addClient = (input: ClientInput): Promise<ClientDetail> => api.post("/clients", input);

export const changeClient = (id: string, changes: ClientChanges): Promise<ClientDetail> =>
  api.patch(`/clients/${id}`, changes);

export const deleteClient = (id: string): Promise<unknown> => api.delete(`/clients/${id}`);
