import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import * as z from 'zod';

import { UserError } from '@/src/utils/errors';

import {
  errorResponseSchema,
  packSchema,
  purchaseSchema,
  restoreResponseSchema,
  tokensSchema,
  type LoginRequest,
  type Receipt,
} from './contract';
import { createRequestError } from './requestErrors';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = ReturnType<typeof createApiClient>;

export const createBearerHeaders = (accessToken: string) => ({ Authorization: `Bearer ${accessToken}` });

function convertError(cause: unknown): unknown {
  if (!isAxiosError(cause)) return cause;
  if (!cause.response) return createRequestError(cause.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  if (cause.response.status === 401) return createRequestError('unauthorized');
  const errorResponse = errorResponseSchema.safeParse(cause.response.data).data;
  return errorResponse
    ? new UserError(errorResponse.code, errorResponse.message)
    : createRequestError('invalid-response');
}

/** The server's calls. Every failure is a `UserError`. */
export function createApiClient(serverUrl: string | undefined) {
  const client = create({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

  function resolveUrl(path: string): string {
    if (!serverUrl) throw createRequestError('no-server');
    return serverUrl.trim().replace(/\/+$/, '') + path;
  }

  async function sendRequest<Body>(
    method: string,
    path: string,
    schema: z.ZodType<Body>,
    options?: AxiosRequestConfig,
  ): Promise<Body> {
    const response = await client
      .request({ method, url: resolveUrl(path), ...options })
      .catch((error) => Promise.reject(convertError(error)));
    const result = schema.safeParse(response.data);
    if (!result.success) throw createRequestError('invalid-response');
    return result.data;
  }

  const authorizeRequest = (accessToken: string, data?: object) => ({
    headers: createBearerHeaders(accessToken),
    data,
  });

  return {
    resolveUrl,
    getPreviewUrl: (packId: string) => resolveUrl(`/packs/${packId}/preview`),
    listPacks: () => sendRequest('GET', '/packs', z.array(packSchema)),
    exchangeCode: (data: LoginRequest) => sendRequest('POST', '/auth/login', tokensSchema, { data }),
    refreshTokens: (refreshToken: string) =>
      sendRequest('POST', '/auth/refresh', tokensSchema, { data: { refreshToken } }),
    revokeSession: (refreshToken: string) =>
      sendRequest('POST', '/auth/logout', z.unknown(), { data: { refreshToken } }),
    deleteAccount: (accessToken: string) =>
      sendRequest('DELETE', '/account', z.unknown(), authorizeRequest(accessToken)),
    listPurchases: (accessToken: string) =>
      sendRequest('GET', '/purchases', z.array(purchaseSchema), authorizeRequest(accessToken)),
    submitReceipt: (accessToken: string, receipt: Receipt) =>
      sendRequest('POST', '/purchases', purchaseSchema, authorizeRequest(accessToken, receipt)),
    restorePurchases: (accessToken: string, receipts: Receipt[]) =>
      sendRequest('POST', '/purchases/restore', restoreResponseSchema, authorizeRequest(accessToken, { receipts })),
  };
}
