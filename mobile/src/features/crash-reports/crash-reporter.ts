import type { CrashReport, TrailEntry } from '@vos/domain/crash-reports/contract';
import {
  describeError,
  MAX_TRAIL_LENGTH,
  toLabel,
  type ReportKind,
} from '@vos/domain/crash-reports/report-fields';
import { Platform } from 'react-native';
import { createApiClient, type ApiEnvironment } from '../../api/create-api-client';
import { createRequiredContext } from '../../lib/create-required-context';
import type { AppServices } from '../../ports/services';
import { loadReportQueue } from './report-queue';

type CrashReporter = Awaited<ReturnType<typeof loadCrashReporter>>;

export async function loadCrashReporter(
  { files, device }: Pick<AppServices, 'files' | 'device'>,
  environment: ApiEnvironment,
) {
  // A client without credentials, so that no report can be tied to a customer.
  const queue = await loadReportQueue(files, createApiClient(environment));
  let trail: TrailEntry[] = [];

  function getServerTimestamp(): string {
    return new Date(Date.now() + environment.deviceStore.getState().clockOffsetMs).toISOString();
  }

  /** Records a screen, or a route with its failure `code`. An immediate repeat is skipped. */
  function addTrailEntry(name: string, code?: string): void {
    const entry = { at: getServerTimestamp(), name: toLabel(name), code: code && toLabel(code) };
    const lastEntry = trail.at(-1);
    if (lastEntry?.name === entry.name && lastEntry.code === entry.code) return;
    trail = [...trail, entry].slice(-MAX_TRAIL_LENGTH);
  }

  /** Resolves once the report is stored, without waiting for the server. */
  async function submitReport(cause: Pick<CrashReport, 'kind' | 'code' | 'frames'>) {
    await queue.saveReport({
      ...cause,
      id: device.generateUuid(),
      occurredAt: getServerTimestamp(),
      appVersion: device.appVersion,
      platform: Platform.OS,
      trail,
    });
    void queue.sendReports();
  }

  return {
    addTrailEntry,
    sendReports: queue.sendReports,
    reportCrash: (error: unknown) => submitReport({ kind: 'CRASH', ...describeError(error) }),
    reportFailure: (kind: Exclude<ReportKind, 'CRASH'>, code: string): void =>
      void submitReport({ kind, code: toLabel(code), frames: [] }),
  };
}

export const [CrashReporterContext, useCrashReporter] =
  createRequiredContext<CrashReporter>('CrashReporterContext');
