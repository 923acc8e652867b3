import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {
  Error as ErrorBody,
  ErrorCode,
  Session,
  User,
} from 'data/api/generated';
import express, {Router, type Request, type RequestHandler} from 'express';
import {HttpError, sendError} from './http';
import {addAccountRoutes} from './routes/account';
import {addActiveMatchRoutes} from './routes/activeMatches';
import {addAuthRoutes} from './routes/auth';
import {addCommunityRoutes} from './routes/community';
import {addSyncRoutes} from './routes/sync';
import {addVenueRoutes} from './routes/venues';
import {FakeState, normalizeEmail, updateUser} from './state';

/** A method and a literal path, such as `GET /inbox`. */
export type Route = `${string} /${string}`;

export interface ReceivedRequest {
  route: Route;
  headers: Request['headers'];
  query: Request['query'];
  body: unknown;
}

type StubBody = object | null | ((request: ReceivedRequest) => unknown);
/** Runs after a request took effect. `drop` closes the connection unanswered. */
type ResponseInterceptor = (
  request: ReceivedRequest,
) => 'drop' | void | Promise<'drop' | void>;

const DEFAULT_PROFILE: Partial<User> = {
  displayName: 'Alex',
  country: 'UK',
  skill: 'club',
  hasAcceptedRules: true,
};

function createRouter(state: FakeState): Router {
  const router = Router();
  addAuthRoutes(router, state);
  addAccountRoutes(router, state);
  addSyncRoutes(router, state);
  addActiveMatchRoutes(router, state);
  addVenueRoutes(router, state);
  addCommunityRoutes(router, state);
  return router.use(() => {
    throw new HttpError(404, 'not_found');
  });
}

/** An in-memory stand-in for the server, on a free loopback port. */
export class FakeApi {
  url = '';
  state = new FakeState();
  requests: ReceivedRequest[] = [];
  interceptResponse: ResponseInterceptor | null = null;
  private readonly stubs = new Map<Route, StubBody>();
  private server?: Server;

  /** Starts without data or stubs. */
  async start(): Promise<void> {
    this.state = new FakeState();
    this.requests = [];
    this.interceptResponse = null;
    this.stubs.clear();
    const app = express()
      .use(express.json({limit: '1mb'}))
      .use(this.applyTestControls)
      .use(createRouter(this.state))
      .use(sendError);
    const server = createServer(app);
    await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
    this.server = server;
    this.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.server?.close();
    this.server?.closeAllConnections();
  }

  /** Signs in without a code. By default the user is Alex, with a profile. */
  createSession({
    email = 'alex@example.com',
    ...fields
  }: Partial<User> = {}): Session {
    const account = this.state.getAccount(email);
    updateUser(account, {...DEFAULT_PROFILE, ...fields});
    return this.state.createSession(account);
  }

  getSignInCode(email: string): string | undefined {
    return this.state.codesByEmail.get(normalizeEmail(email));
  }

  /** Makes every token answer 401. */
  endAllSessions(): void {
    this.state.accountsByToken.clear();
  }

  listRequests(route: Route): ReceivedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  /** Answers `route` with `body`, or with the awaited result of a function. */
  stubResponse(route: Route, body: StubBody): void {
    this.stubs.set(route, body);
  }

  stubError(
    route: Route,
    status: number,
    code: ErrorCode,
    details?: Partial<ErrorBody>,
  ): void {
    this.stubResponse(route, () => {
      throw new HttpError(status, code, details);
    });
  }

  removeStub(route: Route): void {
    this.stubs.delete(route);
  }

  private readonly applyTestControls: RequestHandler = async (
    {method, path, headers, query, body},
    response,
    next,
  ) => {
    const request = {route: `${method} ${path}` as Route, headers, query, body};
    this.requests.push(request);

    const sendJson = response.json.bind(response);
    response.json = responseBody => {
      void Promise.resolve(this.interceptResponse?.(request)).then(action =>
        action === 'drop' ? response.destroy() : sendJson(responseBody),
      );
      return response;
    };

    const stub = this.stubs.get(request.route);
    if (stub === undefined) {
      return next();
    }
    response.json(typeof stub === 'function' ? await stub(request) : stub);
  };
}
