import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { ProjectSnapshot, ReportOptions } from '../domain/report';
import type { Estimate } from '../report/estimate';
import { withTiles } from './plan-tiles';
import { useServices, type Services } from './services';
import { useWhileSeen } from './stored';

const BYTES_PER_MEGABYTE = 1_000_000;

/** The title is left out, so that typing it starts no work. */
function keyOf({ project }: ProjectSnapshot, options: ReportOptions): QueryKey {
  return ['estimate', project.id, project.updatedAt, { ...options, title: '' }];
}

/** The one that the screen shows, if it is for the same items. */
export async function estimateOf(
  services: Services,
  client: QueryClient,
  snapshot: ProjectSnapshot,
  options: ReportOptions,
  signal: AbortSignal,
): Promise<Estimate> {
  const shown = client.getQueryData<Estimate>(keyOf(snapshot, options));
  if (shown) return shown;

  const { files, fonts } = services.device;
  const { estimateReport } = await import('./report-engine');
  const limitBytes = (await services.store.getSettings()).emailLimitMegabytes * BYTES_PER_MEGABYTE;
  // A plan's picture never changes, so its size is good for as long as the app runs.
  const sheetSizes = await client.fetchQuery({
    queryKey: ['sheet sizes'],
    queryFn: () => new Map<string, number>(),
    staleTime: 'static',
    gcTime: Infinity,
  });
  const job = { files, fonts, now: new Date(), signal, limitBytes, sheetSizes };
  return estimateReport(await withTiles(services, client, snapshot, { signal }), options, job);
}

/** Undefined until it is known. A report can be made without it. */
export function useEstimate(
  snapshot: ProjectSnapshot,
  options: ReportOptions,
): Estimate | undefined {
  const services = useServices();
  const client = useQueryClient();
  return useQuery({
    queryKey: keyOf(snapshot, options),
    queryFn: ({ signal }) => estimateOf(services, client, snapshot, options, signal),
    staleTime: 'static',
    placeholderData: keepPreviousData,
    enabled: useWhileSeen(),
    throwOnError: false,
  }).data;
}
