import type { z } from 'zod';
import type { Wire } from './common.ts';
import { accountEndpoints } from './accounts/index.ts';
import { catalogEndpoints } from './catalog/index.ts';
import { homeEndpoints } from './home/index.ts';
import { marketEndpoints } from './market/index.ts';
import { paymentEndpoints } from './payments/index.ts';
import { releaseEndpoints } from './releases/index.ts';
import { shopEndpoints } from './shop/index.ts';
import { storageEndpoints } from './storage/index.ts';
import { styleEndpoints } from './style/index.ts';
import { tradeEndpoints } from './trades/index.ts';
import { mediaEndpoints } from './media.ts';
import { notificationEndpoints } from './notifications.ts';
import { platformEndpoints } from './platform.ts';

export * from './accounts/index.ts';
export * from './catalog/index.ts';
export * from './home/index.ts';
export * from './market/index.ts';
export * from './payments/index.ts';
export * from './releases/index.ts';
export * from './shop/index.ts';
export * from './storage/index.ts';
export * from './style/index.ts';
export * from './trades/index.ts';
export * from './common.ts';
export * from './endpoint.ts';
export * from './live.ts';
export * from './media.ts';
export * from './notifications.ts';
export * from './platform.ts';

export const endpoints = {
  ...platformEndpoints,
  ...accountEndpoints,
  ...mediaEndpoints,
  ...notificationEndpoints,
  ...catalogEndpoints,
  ...shopEndpoints,
  ...homeEndpoints,
  ...paymentEndpoints,
  ...tradeEndpoints,
  ...marketEndpoints,
  ...storageEndpoints,
  ...releaseEndpoints,
  ...styleEndpoints,
};

export type Api = typeof endpoints;

/** An endpoint's method and path, such as `GET /products/:id`. */
export type Operation = keyof Api;

type Sent<Spec, Part extends string> =
  Spec extends Record<Part, infer Schema>
    ? Record<never, never> extends z.input<Schema>
      ? Partial<Record<Part, z.input<Schema>>>
      : Record<Part, z.input<Schema>>
    : unknown;

export type RequestOf<Op extends Operation> = Sent<Api[Op], 'params'> &
  Sent<Api[Op], 'query'> &
  Sent<Api[Op], 'body'> &
  (Api[Op] extends { keyed: true } ? { key: string } : unknown) &
  (Api[Op] extends { upload: true } ? { form: FormData } : unknown);

export type ResponseOf<Op extends Operation> = Api[Op] extends { response: infer Schema }
  ? Wire<Schema>
  : undefined;
