import axios from "axios";

import { parseIsbn } from "@/domain/book/parseIsbn";
import { BookSearchError } from "@/services/errors";
import type { BookSearch, ConnectivityMonitor } from "@/services/types";

import { parseSearchResponse, SEARCH_FIELDS } from "./parseSearchResponse";

const MAX_HIT_COUNT = 20;

interface BookSearchOptions {
  baseUrl: string;
  timeoutMs: number;
  connectivityMonitor: Pick<ConnectivityMonitor, "isOnline">;
}

/** A client of Open Library's search API. */
export function createBookSearch({
  baseUrl,
  timeoutMs,
  connectivityMonitor,
}: BookSearchOptions): BookSearch {
  const client = axios.create({ baseURL: baseUrl, headers: { "User-Agent": "Keepline" } });

  return {
    async search(query) {
      const isbn = parseIsbn(query);
      // The general `q` parameter refuses a two-character query; `title` accepts it.
      const criteria = isbn ? { isbn } : { title: query.trim() };
      try {
        const response = await client.get<unknown>("/search.json", {
          params: { ...criteria, limit: MAX_HIT_COUNT, fields: SEARCH_FIELDS },
          signal: AbortSignal.timeout(timeoutMs),
        });
        return parseSearchResponse(response.data);
      } catch (cause) {
        // Android reports every transport failure as ERR_NETWORK, so only the OS knows the reason.
        const isOnline = await connectivityMonitor.isOnline();
        throw new BookSearchError(isOnline ? "unavailable" : "offline", { cause });
      }
    },
  };
}
