import type { CrashReport } from '@vos/domain/crash-reports/contract';
import { array, mixed } from 'yup';
import type { ApiClient } from '../../api/create-api-client';
import { getFailureCode, type FailureCode } from '../../api/failure';
import { ignoreError } from '../../lib/ignore-error';
import type { FileStore } from '../../ports/file-store';
import { readJsonFile } from '../../storage/json-file';

const FILE_PATH = 'crash-reports.json';
const MAX_QUEUE_LENGTH = 10;
const FINAL_REFUSALS: FailureCode[] = ['INVALID_REQUEST', 'BODY_TOO_LARGE'];

// The server validates each report, and one that it refuses is dropped.
const queueSchema = array(mixed<CrashReport>().required()).required();

/** Keeps the newest reports on the phone until the server has them. Its methods never reject. */
export async function loadReportQueue(files: FileStore, api: ApiClient) {
  let reports = (await readJsonFile(files, FILE_PATH, queueSchema)) ?? [];
  let sending = Promise.resolve();

  function saveReports(nextReports: CrashReport[]): Promise<void> {
    reports = nextReports.slice(-MAX_QUEUE_LENGTH);
    return files.writeFile(FILE_PATH, JSON.stringify(reports)).catch(ignoreError);
  }

  async function drainQueue(): Promise<void> {
    for (const report of reports) {
      try {
        await api.callRoute('POST /crash-reports', { body: report });
      } catch (error) {
        if (!FINAL_REFUSALS.includes(getFailureCode(error))) return;
      }
      await saveReports(reports.filter((other) => other !== report));
    }
  }

  return {
    saveReport: (report: CrashReport) => saveReports([...reports, report]),
    sendReports: () => (sending = sending.then(drainQueue)),
  };
}
