import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { UploadAttachmentData } from '@/api/generated';
import type { UploadRow } from '@/database/queries/attachments';
import { StorageFullError } from '@/platform/files/StorageFullError';
import type { FilePath, TransferResponse } from '@/platform/files/types';
import type { Platform } from '@/platform/types';
import { FILE_TYPES } from '@/services/files/fileExchange';

/** Streams PDFs natively, which the generated client cannot do. Throws `ApiError` or `StorageFullError`. */
export interface TransferClient {
  uploadPdf(upload: UploadRow, path: FilePath, signal: AbortSignal): Promise<void>;
  downloadPdf(key: string, path: FilePath, signal: AbortSignal): Promise<void>;
}

interface Dependencies {
  platform: Pick<Platform, 'apiUrl' | 'files'>;
  api: Pick<ApiClient, 'getRequestHeaders' | 'toApiError'>;
}

function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

export function createTransferClient({ platform, api }: Dependencies): TransferClient {
  const { apiUrl, files } = platform;

  async function sendRequest(send: (headers: Record<string, string>) => Promise<TransferResponse>): Promise<void> {
    const requestHeaders = api.getRequestHeaders();
    const { status, body } = await send(requestHeaders).catch((error: unknown) => {
      throw error instanceof StorageFullError ? error : new ApiError('offline', null);
    });
    if (status === 200) return;
    if (body !== '') throw api.toApiError({ status, body: parseBody(body), requestHeaders });
    // A download exposes no error code. Its 401 must not end the session, since only the code says what to erase.
    throw new ApiError(status === 404 ? 'attachment_not_found' : 'server_error', status);
  }

  return {
    uploadPdf({ key, itemId, name, pageCount }, path, signal) {
      const url = `${apiUrl}/attachments/${key}?itemId=${itemId}${pageCount === null ? '' : `&pageCount=${pageCount}`}`;
      const nameHeader: UploadAttachmentData['headers'] = { 'X-Attachment-Name': encodeURIComponent(name) };
      const { mimeType } = FILE_TYPES.pdf;
      return sendRequest((headers) =>
        files.upload({ url, headers: { ...headers, ...nameHeader }, mimeType, path, signal }),
      );
    },
    downloadPdf: (key, path, signal) =>
      sendRequest((headers) => files.download({ url: `${apiUrl}/attachments/${key}`, headers, path, signal })),
  };
}
