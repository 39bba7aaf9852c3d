import { afterAll, afterEach, expect } from 'vitest';
import { auditBooks } from '../operations/index.ts';
import { startTestServer } from '../testing/index.ts';
import { testCancellation } from './testing/cancellation.ts';
import { testDirectTrades } from './testing/direct-trade.ts';
import { testFastTrades } from './testing/fast-trade.ts';
import { testInspection } from './testing/inspection.ts';
import { testSales } from './testing/sales.ts';
import { testShipping } from './testing/shipping.ts';

const server = await startTestServer();
afterEach(async () => expect(await auditBooks(server.ctx)).toEqual([]));
afterAll(server.stop);

// These share one server, whose clock only moves forward, so their order matters.
testDirectTrades(server);
testShipping(server);
testInspection(server);
testCancellation(server);
testFastTrades(server);
testSales(server);
