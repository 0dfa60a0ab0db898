import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { receiptSchema, restoreRequestSchema, type RestoreResponse } from '@/src/store/api/contract';

import { authenticateRequest } from '../auth/sessions';
import type { ServerContext } from '../context';
import { describeError, HttpError } from '../errors';
import { listPurchases, recordTransaction } from './purchases';
import { recheckPurchases, submitReceipt } from './storeRequests';

const notificationSchema = z.object({ signedPayload: z.string() });

export function addPurchaseRoutes(server: FastifyInstance, context: ServerContext): void {
  server.get('/purchases', async (request) => listPurchases(context, await authenticateRequest(context, request)));

  server.post('/purchases', async (request) =>
    submitReceipt(context, await authenticateRequest(context, request), receiptSchema.parse(request.body)),
  );

  server.post('/purchases/restore', async (request): Promise<RestoreResponse> => {
    const userId = await authenticateRequest(context, request);
    const refusals: RestoreResponse['refusals'] = [];
    await Promise.all(
      restoreRequestSchema.parse(request.body).receipts.map((receipt) =>
        submitReceipt(context, userId, receipt).catch((error) => {
          const { code, message, statusCode } = error instanceof HttpError ? error : new HttpError('server-error');
          if (statusCode >= 500) request.log.error(describeError(error));
          refusals.push({ code, message });
        }),
      ),
    );
    // A purchase whose recheck fails keeps its stored state.
    for (const error of await recheckPurchases(context, userId)) request.log.error(describeError(error));
    return { purchases: await listPurchases(context, userId), refusals };
  });

  server.post('/notifications/apple', async ({ body }) => {
    const transaction = await context.verifiers.apple.verifyNotification(notificationSchema.parse(body).signedPayload);
    if (transaction) await recordTransaction(context, 'apple', transaction, null);
    return {};
  });
}
