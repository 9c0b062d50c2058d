import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";

import type { LibraryDocument } from "../lib/library/documentRepository";
import type { GeneratedImage } from "../lib/library/imageRepository";
import type { PromptPreset } from "../lib/library/presetRepository";
import type { RecordQueries } from "../lib/library/recordQueries";
import { LIBRARY_QUERY_KEY } from "../store/appRuntime";
import { useApp } from "./useApp";

export interface LibraryRecords {
  images: GeneratedImage;
  presets: PromptPreset;
  documents: LibraryDocument;
}

export type RecordKind = keyof LibraryRecords;

const PAGE_SIZE = 60;

function useRepository<Kind extends RecordKind>(kind: Kind): RecordQueries<LibraryRecords[Kind]> {
  const repositories: { [Key in RecordKind]: RecordQueries<LibraryRecords[Key]> } =
    useApp().library;
  return repositories[kind];
}

function flattenPages<Item>({ pages }: { pages: Item[][] }): Item[] {
  return pages.flat();
}

/** Records that match `query`, newest first. `data` is the flat list of the loaded pages. */
export function useRecordPages<Kind extends RecordKind>(kind: Kind, query = "") {
  const repository = useRepository(kind);
  return useInfiniteQuery({
    queryKey: [LIBRARY_QUERY_KEY, kind, "pages", query],
    queryFn: ({ pageParam }) => repository.listPage({ query, offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

/** Records in list order. A deleted record disappears from `data`. */
export function useRecordsByIds<Kind extends RecordKind>(kind: Kind, ids: string[]) {
  const repository = useRepository(kind);
  return useQuery({
    queryKey: [LIBRARY_QUERY_KEY, kind, "byIds", ids],
    queryFn: () => repository.listByIds(ids),
  });
}

export function useRecordCount(kind: RecordKind, query = "") {
  const repository = useRepository(kind);
  return useQuery({
    queryKey: [LIBRARY_QUERY_KEY, kind, "count", query],
    queryFn: () => repository.countRecords(query),
  });
}

/** Ids of one job's images when `jobId` is set, and otherwise of all images that match `query`. */
export function useImageIds({ jobId, query = "" }: { jobId?: string; query?: string }) {
  const { images } = useApp().library;
  return useQuery({
    queryKey: [LIBRARY_QUERY_KEY, "images", "ids", jobId, query],
    queryFn: () => (jobId ? images.listIdsByJobId(jobId) : images.listIds(query)),
    // A cached list may lack the image that the viewer opens on.
    gcTime: 0,
  });
}

export function useJobImages(jobId: string) {
  const { library } = useApp();
  return useQuery({
    queryKey: [LIBRARY_QUERY_KEY, "images", "byJobId", jobId],
    queryFn: async () => ({
      images: await library.images.listByIds(await library.images.listIdsByJobId(jobId)),
      receivedCount: await library.images.getReceivedCount(jobId),
    }),
  });
}
