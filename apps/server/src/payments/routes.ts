import { route } from '../platform/http/route.ts';
import { listCards, removeCard, saveCard, setDefaultCard } from './cards.ts';

export const routes = [
  route('GET /me/cards', async ({ ctx, user }) => ({
    items: await listCards(ctx, user.id),
    nextCursor: null,
  })),
  route('POST /me/cards', ({ ctx, user, body }) => saveCard(ctx, user.id, body)),
  route('PUT /me/cards/:id/default', ({ ctx, user, params }) => setDefaultCard(ctx, user.id, params.id)),
  route('DELETE /me/cards/:id', ({ ctx, user, params }) => removeCard(ctx, user.id, params.id)),
];
