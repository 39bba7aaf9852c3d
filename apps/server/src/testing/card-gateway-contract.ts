import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { CardDetails, CardGateway } from '../payments/gateway.ts';

/** What Hanjeong relies on from any CardGateway. It makes real calls, so give an adapter its acquirer's test keys. */
export function testCardGateway(
  gateway: CardGateway,
  cards: { approves: CardDetails; declines: CardDetails },
): void {
  async function pay(capture: boolean, card = cards.approves) {
    const saved = await gateway.saveCard(card);
    if (saved.state !== 'saved') throw new Error(`The test card was not saved: ${saved.reason}`);
    expect(saved.token).not.toContain(card.number);
    const request = { key: randomUUID(), token: saved.token, amount: 20_000, capture };
    return { request, key: request.key, answer: await gateway.authorize(request) };
  }

  test('a charge is made once however often it is sent, and can be looked up', async () => {
    const { request, key, answer } = await pay(true);
    expect(answer).toEqual({ state: 'charged', amount: 20_000, refunded: 0 });
    expect(await Promise.all([gateway.authorize(request), gateway.lookUp(key)])).toEqual([answer, answer]);
  });

  test('a key that was never sent is unknown', async () => {
    expect(await gateway.lookUp(randomUUID())).toEqual({ state: 'unknown' });
  });

  test('a decline is an answer with a reason, not an error', async () => {
    const { key, answer } = await pay(true, cards.declines);
    expect(answer).toEqual({ state: 'declined', reason: expect.any(String) as string });
    expect(await gateway.lookUp(key)).toEqual(answer);
  });

  test('a hold is captured once, for at most its amount', async () => {
    const { key, answer } = await pay(false);
    expect(answer).toEqual({ state: 'held', lapsesAt: expect.any(Date) as Date });
    expect(await gateway.capture({ key, amount: 21_000 })).toMatchObject({ state: 'declined' });
    const charged = { state: 'charged', amount: 15_000, refunded: 0 };
    expect(await gateway.capture({ key, amount: 15_000 })).toEqual(charged);
    expect(await gateway.capture({ key, amount: 15_000 })).toEqual(charged);
    await gateway.void(key);
    expect(await gateway.lookUp(key)).toEqual(charged);
  });

  test('a voided hold stays voided', async () => {
    const { key } = await pay(false);
    await gateway.void(key);
    await gateway.void(key);
    expect(await gateway.capture({ key, amount: 20_000 })).toMatchObject({ state: 'declined' });
    expect(await gateway.lookUp(key)).toEqual({ state: 'voided' });
  });

  test('refunds are made once for each key, and never exceed the charge', async () => {
    const { key } = await pay(true);
    const part = { key, refundKey: randomUUID(), amount: 15_000 };
    await gateway.refund(part);
    await gateway.refund(part);
    await expect(gateway.refund({ ...part, refundKey: randomUUID() })).rejects.toThrow();
    await gateway.refund({ key, refundKey: randomUUID(), amount: 5_000 });
    expect(await gateway.lookUp(key)).toEqual({ state: 'charged', amount: 20_000, refunded: 20_000 });
  });
}
