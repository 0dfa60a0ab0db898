import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { receiptSchema, restoreRequestSchema, type RestoreResponse } from '@/src/store/api/contract';

import { authenticateRequest } from '../auth/sessions';
import type { ServerContext } from '../context';
import { HttpError } from '../errors';
import { listPurchases, recheckPurchases, recordTransaction, submitReceipt } from './purchases';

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
          if (!(error instanceof HttpError)) throw error;
          refusals.push({ code: error.code, message: error.message });
        }),
      ),
    );
    await recheckPurchases(context, userId);
    return { purchases: await listPurchases(context, userId), refusals };
  });

  server.post('/notifications/apple', async ({ body }) => {
    const transaction = await context.verifiers.apple.verifyNotification(notificationSchema.parse(body).signedPayload);
    if (transaction) await recordTransaction(context, 'apple', transaction, null);
    return {};
  });
}
