import { yieldToEventLoop } from '@/domain/process-in-slices';
import type { Services } from '@/services/services';

import { getFileName, type ExportContent } from './export-job';
import { getPageSize, PAGE_MARGIN_PT } from './report/page-size';
import { renderReport } from './report/render-report';
import { serializeCsv } from './serialize-csv';

const PDF_TIMEOUT_MS = 120_000;

/** Writes the CSV or the PDF, and returns its URI. */
export async function createExportFile(
  content: ExportContent,
  { files, pdfRenderer, device }: Pick<Services, 'files' | 'pdfRenderer' | 'device'>,
): Promise<string> {
  const { job, entries, getCategory } = content;
  const fileName = getFileName(job);
  if (job.format === 'csv') {
    return files.writeTextFile(
      fileName,
      await serializeCsv(entries, getCategory, job.includesNotes),
    );
  }

  // Lets the busy state render before the report is built.
  await yieldToEventLoop();
  const pageSize = getPageSize(device.regionalSettings.regionCode);
  const html = renderReport(content, pageSize);
  return applyTimeout(
    pdfRenderer.renderPdf({ html, fileName, pageSize, marginPt: PAGE_MARGIN_PT }),
    PDF_TIMEOUT_MS,
  );
}

function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
