import { isDeepStrictEqual } from 'node:util';
import type { Operation, RequestOf, ResponseOf } from '@hanjeong/contract';
import { after, DAY, isFinalAnswer, type TestCard } from '@hanjeong/rules';
import { clientOf } from '@hanjeong/testing';
import pg from 'pg';
import { Pool } from 'undici';
import { seededRandom } from '../apps/server/src/demo/random.ts';
import { addSandboxCard } from '../apps/server/src/payments/index.ts';
import { uploadPhoto, type TestServer } from '../apps/server/src/testing/index.ts';

const FAULTY_CARDS: TestCard[] = ['declines', 'timesOutAfter', 'timesOutBefore', 'landsLate', 'failsCapture'];
export const SIZES = ['250', '260', '270'];
const REMEMBERED_REQUESTS = 50;
const KEYS_KEPT = 30 * DAY;

export interface Person {
  id: string;
  token: string;
  faultyCardIds: string[];
}

export interface Book {
  productId: string;
  size: string;
  /** Orders gather around it. */
  fairPrice: number;
}

interface Answer {
  status: number;
  body: Record<string, unknown> | undefined;
}

interface KeyedCall {
  send: () => Promise<Answer>;
  answer: Answer;
  keptUntil: Date;
  onSuccess: (body: never) => void;
}

type Request<Op extends Operation> = Omit<RequestOf<Op>, 'key'>;

const isFinal = ({ status, body }: Answer) => isFinalAnswer(status, String(body?.code));

/** The people and things of one simulated market, and their way to the API. */
export class World {
  readonly random;
  readonly members: Person[] = [];
  readonly books: Book[] = [];
  readonly orders: { id: string; side: 'ask' | 'bid'; owner: Person; book: Book }[] = [];
  readonly trades: string[] = [];
  readonly requests: string[] = [];
  readonly units: string[] = [];
  readonly posts: { id: string; author: Person }[] = [];
  readonly comments: { id: string; postId: string; author: Person }[] = [];
  readonly releases: { id: string; productId: string }[] = [];
  readonly archivedProducts: string[] = [];
  /** API requests and rounds of sweeps so far. */
  operations = 0;
  /** How often each endpoint gave each outcome. */
  readonly tally = new Map<string, number>();
  readonly database;
  staff!: Person;
  private readonly people = new Map<string, Person>();
  private readonly unanswered: KeyedCall[] = [];
  private readonly answered: KeyedCall[] = [];
  private readonly http;
  private keys = 0;

  constructor(
    readonly server: TestServer,
    seed: number,
  ) {
    this.random = seededRandom(seed);
    this.http = new Pool(server.url);
    this.database = new pg.Client(server.ctx.settings.DATABASE_URL);
  }

  async populate(members: number, products: number): Promise<void> {
    await this.database.connect();
    this.staff = await this.join(['admin']);
    while (this.members.length < members) this.members.push(await this.join());
    for (let count = 0; count < products; count += 1) {
      const productId = await this.server.product({ sizes: SIZES });
      const fairPrice = this.random.pick([20, 105, 240, 1_800]) * 1_000;
      this.books.push(...SIZES.map((size) => ({ productId, size, fairPrice })));
    }
  }

  async join(roles: 'admin'[] = []): Promise<Person> {
    const { id, tokens } = await this.server.member({ roles, withPassword: true });
    for (const card of [...FAULTY_CARDS, 'approves' as const])
      await addSandboxCard(this.server.ctx, id, card);
    const cards = await this.rows<{ id: string }>(
      `select id from cards where user_id = $1 and token not like '%approves%' order by id`,
      id,
    );
    // Months pass in minutes here, so otherwise nearly every request would be a token refresh.
    await this.rows(`update sessions set rotated_at = '2199-01-01' where user_id = $1`, id);
    await this.rows(
      `update access_tokens set expires_at = '2199-01-01' where session_id in (select id from sessions where user_id = $1)`,
      id,
    );
    const person = { id, token: tokens.accessToken, faultyCardIds: cards.map((card) => card.id) };
    this.people.set(id, person);
    return person;
  }

  person = (id: string) => this.people.get(id) as Person;

  /** Mostly the default card, which works. */
  cardOf = ({ faultyCardIds }: Person) =>
    this.random.chance(0.12) ? this.random.pick(faultyCardIds) : undefined;

  anyone = () => this.random.pick(this.members);

  async rows<Row extends object>(text: string, ...values: unknown[]): Promise<Row[]> {
    return (await this.database.query<Row>(text, values)).rows;
  }

  uploadPhoto = ({ id, token }: Person) =>
    uploadPhoto({ api: clientOf(this.server.url, { userId: id, accessToken: token, refreshToken: '' }) });

  private async send(
    who: Person,
    operation: string,
    request: { params?: Record<string, string>; query?: object; body?: unknown },
    key?: string,
  ): Promise<Answer> {
    this.operations += 1;
    const [method = '', path = ''] = operation.split(' ');
    const response = await this.http.request({
      method: method as 'GET',
      path: path.replace(/:(\w+)/g, (_, name: string) => request.params?.[name] ?? ''),
      query: request.query,
      headers: {
        authorization: `Bearer ${who.token}`,
        'idempotency-key': key,
        'content-type': request.body ? 'application/json' : undefined,
      },
      body: request.body ? JSON.stringify(request.body) : undefined,
    });
    const text = await response.body.text();
    const answer = {
      status: response.statusCode,
      body: (text ? JSON.parse(text) : undefined) as Answer['body'],
    };
    if (answer.status >= 500 || answer.body?.code === 'invalid_input')
      throw new Error(`${operation} ${JSON.stringify(request)} answered ${text}`);
    const outcome = `${operation} ${answer.status < 400 ? 'ok' : String(answer.body?.code)}`;
    this.tally.set(outcome, (this.tally.get(outcome) ?? 0) + 1);
    return answer;
  }

  /** Undefined when refused. A fault of the server throws. */
  async call<Op extends Operation>(
    who: Person,
    operation: Op,
    request: Request<Op>,
  ): Promise<ResponseOf<Op> | undefined> {
    const { status, body } = await this.send(who, operation, request);
    return status < 400 ? ((body ?? {}) as ResponseOf<Op>) : undefined;
  }

  /** Sends under a new key, and keeps the request for `repeat`. `onSuccess` may come with a later repeat. */
  async callKeyed<Op extends Operation>(
    who: Person,
    operation: Op,
    request: Request<Op>,
    onSuccess: (body: ResponseOf<Op>) => void = () => undefined,
  ): Promise<Answer> {
    const key = `key-${(this.keys += 1)}`;
    const send = () => this.send(who, operation, request, key);
    const answer = await send();
    this.remember({ send, answer, onSuccess, keptUntil: after(this.server.clock.now(), KEYS_KEPT) });
    return answer;
  }

  private remember(call: KeyedCall) {
    if (call.answer.status < 400) call.onSuccess(call.answer.body as never);
    if (call.answer.body?.code === 'in_progress') this.unanswered.push(call);
    else if (isFinal(call.answer)) keepRecent(this.answered, call, REMEMBERED_REQUESTS);
  }

  /** Retries a request that got no answer, or sends an answered one again and expects the same answer. */
  async repeat(): Promise<void> {
    const waiting = this.random.chance(0.7) && this.unanswered.shift();
    if (waiting && waiting.keptUntil > this.server.clock.now())
      return this.remember({ ...waiting, answer: await waiting.send() });
    const done = this.answered.length > 0 && this.random.pick(this.answered);
    const again = done && done.keptUntil > this.server.clock.now() && (await done.send());
    // A member who has since been deleted gets 401.
    if (again && again.status !== 401 && !isDeepStrictEqual(again, done.answer)) {
      throw new Error(
        `A repeated key answered ${JSON.stringify(again)} after ${JSON.stringify(done.answer)}`,
      );
    }
  }

  async close(): Promise<void> {
    await Promise.all([this.http.close(), this.database.end()]);
  }
}

/** Keeps a list to its latest entries, which are the ones still worth acting on. */
export function keepRecent<Item>(list: Item[], item: Item, most: number): void {
  if (list.push(item) > most) list.shift();
}

/** Picks one of a list and works on it. It leaves the list when the work says that it is finished. */
export async function workOnOne<Item>(
  world: World,
  list: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  if (list.length === 0) return;
  const index = world.random.int(0, list.length - 1);
  if ((await work(list[index] as Item)) === 'finished') list.splice(index, 1);
}
