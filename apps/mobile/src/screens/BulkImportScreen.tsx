import { useState, type ReactElement } from 'react';
import { ImportProgress } from '../features/bulk-import/ImportProgress';
import { ImportReview } from '../features/bulk-import/ImportReview';
import { ImportStart } from '../features/bulk-import/ImportStart';
import type { ImportFile } from '../features/bulk-import/use-import-file';
import type { ImportJob } from '../features/bulk-import/use-import-run';
import { Paywall } from '../features/membership/Paywall';
import { useSelectedCloset, useUser } from '../sync';

export function BulkImportScreen(): ReactElement {
  const { membership } = useUser();
  const closet = useSelectedCloset();
  const [file, setFile] = useState<ImportFile | null>(null);
  const [job, setJob] = useState<ImportJob | null>(null);

  function resetImport(): void {
    setFile(null);
    setJob(null);
  }

  if (job !== null) return <ImportProgress job={job} onClose={resetImport} />;
  if (membership === 'free') return <Paywall intent="import" />;
  if (file === null || closet === null) return <ImportStart onFileParsed={setFile} />;
  return <ImportReview file={file} closet={closet} onConfirm={setJob} onCancel={resetImport} />;
}
