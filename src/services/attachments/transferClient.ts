import { ApiError, getErrorCode } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { UploadAttachmentData } from '@/api/generated';
import type { UploadRow } from '@/database/queries/attachments';
import type { FilePath, TransferResponse } from '@/platform/files/types';
import type { Platform } from '@/platform/types';
import { FILE_TYPES } from '@/services/files/fileExchange';

/** Streams PDFs natively, which the generated client cannot do. Both methods throw `ApiError`. */
export interface TransferClient {
  uploadPdf(upload: UploadRow, path: FilePath, signal: AbortSignal): Promise<void>;
  downloadPdf(key: string, path: FilePath, signal: AbortSignal): Promise<void>;
}

interface Dependencies {
  platform: Pick<Platform, 'apiUrl' | 'files'>;
  api: Pick<ApiClient, 'getToken'>;
}

function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

async function checkResponse(request: Promise<TransferResponse>): Promise<void> {
  const { status, body } = await request.catch(() => {
    throw new ApiError('offline', null);
  });
  if (status === 200) return;
  // A download's response has no readable body.
  const code = status === 404 && body === '' ? 'attachment_not_found' : getErrorCode(parseBody(body));
  throw new ApiError(code, status);
}

export function createTransferClient({ platform, api }: Dependencies): TransferClient {
  const getUrl = (key: string): string => `${platform.apiUrl}/attachments/${key}`;
  const getAuthorization = (): Record<string, string> => ({ Authorization: `Bearer ${api.getToken()}` });

  return {
    uploadPdf({ key, itemId, name, pageCount }, path, signal) {
      const headers: UploadAttachmentData['headers'] = { 'X-Attachment-Name': encodeURIComponent(name) };
      const query = `itemId=${itemId}${pageCount === null ? '' : `&pageCount=${pageCount}`}`;
      return checkResponse(
        platform.files.upload({
          url: `${getUrl(key)}?${query}`,
          headers: { ...headers, ...getAuthorization() },
          mimeType: FILE_TYPES.pdf.mimeType,
          path,
          signal,
        }),
      );
    },
    downloadPdf: (key, path, signal) =>
      checkResponse(platform.files.download({ url: getUrl(key), headers: getAuthorization(), path, signal })),
  };
}
