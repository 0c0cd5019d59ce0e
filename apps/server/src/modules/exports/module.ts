import { ReadableStream as NodeReadableStream } from 'node:stream/web';
import { endpoints } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { resolveExportScope } from './export-scope';
import { generatePiecesCsv } from './pieces-csv';

const EXPORT_ROUTE_OPTIONS = { rateLimit: { name: 'export', maxCount: 30, windowSeconds: 3600 } };

function createDownloadResponse(
  chunks: AsyncIterable<Buffer>,
  contentType: string,
  fileName: string,
): Response {
  return new Response(NodeReadableStream.from(chunks) as ReadableStream, {
    headers: {
      'Content-Type': contentType,
      'Content-Disposition': `attachment; filename="${fileName}"`,
      'Cache-Control': 'no-store',
    },
  });
}

export const exportsModule: ServerModule = {
  routes: [
    defineRoute(
      endpoints.exportPieces,
      async ({ dependencies: { database }, user, query }) => {
        const scope = await resolveExportScope(database, user, query.closetId);
        return createDownloadResponse(
          generatePiecesCsv(database, scope),
          'text/csv; charset=utf-8',
          'worthrobe-pieces.csv',
        );
      },
      EXPORT_ROUTE_OPTIONS,
    ),
    defineRoute(
      endpoints.exportInsuranceReport,
      async ({ dependencies, user, query }) => {
        const scope = await resolveExportScope(dependencies.database, user, query.closetId);
        // Imported on first use, because pdfkit is slow to load.
        const { generateInsuranceReport } = await import('./insurance-report');
        return createDownloadResponse(
          generateInsuranceReport(dependencies, scope),
          'application/pdf',
          'worthrobe-insurance-report.pdf',
        );
      },
      EXPORT_ROUTE_OPTIONS,
    ),
  ],
};
