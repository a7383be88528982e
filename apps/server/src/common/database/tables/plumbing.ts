export interface PlumbingTables {
  idempotencyKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    status: number;
    body: string;
    createdAt: string;
  };
  attempts: {
    subject: string;
    count: number;
    resetAt: string;
  };
  counters: {
    businessId: string;
    name: string;
    value: number;
  };
}
