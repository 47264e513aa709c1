import type { ApiClient } from '../api/apiClient';
import type { AppServices } from '../appServices';
import { getRecordStore } from '../storage/recordStore';

const EXPORT_FILE_NAME = 'shamash-export.json';
const EXPORT_TIMEOUT_MS = 120_000;

/** The file is not encrypted, so it is deleted after sharing, and at launch in case of a crash. */
export function deleteExportFile({ files }: AppServices): Promise<void> {
  return files.deleteTemporaryFile(EXPORT_FILE_NAME);
}

/** Shares one JSON file: the server's export, with this phone's records as `phoneRecords`. */
export async function shareExport(
  services: AppServices,
  api: ApiClient,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const serverExport = await api.get('/export', { timeoutMs: EXPORT_TIMEOUT_MS });
  const phoneRecords = await getRecordStore(services).exportAll(onProgress);
  const text = JSON.stringify({ ...serverExport, phoneRecords }, null, 2);
  try {
    const uri = await services.files.writeTemporaryFile(EXPORT_FILE_NAME, text);
    await services.sharing.shareFile({ uri, mimeType: 'application/json' });
  } finally {
    await deleteExportFile(services);
  }
}
