export interface Failure {
  code: string;
}

/** Data from the server. It may have both: saved `data`, and an `error` from refreshing it. */
export interface Remote<Data> {
  data: Data | undefined;
  error: Failure | null;
  refetch(): Promise<unknown>;
}

export interface PagedRemote<Item> extends Remote<Item[]> {
  loadMore?: () => Promise<unknown>;
}
