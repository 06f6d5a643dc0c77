import type { User } from '../../src/services/schema.gen';
import { createDefaultReplies } from './defaultReplies';
import type { ApiRequest, Replies, Reply, Route } from './routes';

export type InMemoryApi = ReturnType<typeof createInMemoryApi>;

interface InMemoryApiOptions {
    /** The account that `/me` and sign-in return. */
    user: User;
    replies?: Partial<Replies>;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

/** Answers every route of the contract from fixtures. It holds no business rules, and a write changes no later read. */
export function createInMemoryApi({ user, replies }: InMemoryApiOptions) {
    const defaultReplies = createDefaultReplies(user);
    const overrides = new Map<string, unknown>(Object.entries(replies ?? {}));
    const queuedReplies = new Map<Route, unknown[]>();
    const requests: ApiRequest[] = [];

    function matchRoute(method: string, url: string): { route: Route; id: string } {
        const requestLine = `${method} ${new URL(url).pathname}`;
        for (const route of Object.keys(defaultReplies) as Route[]) {
            const match = new RegExp(`^${route.replace(/\{\w+\}/, '([^/]+)')}$`).exec(requestLine);
            if (match) {
                return { route, id: match[1] ?? '' };
            }
        }
        throw new Error(`the contract has no route for ${requestLine}`);
    }

    async function parseRequest(request: Request): Promise<ApiRequest> {
        const bodyBytes = new Uint8Array(await request.arrayBuffer());
        const hasJsonBody = bodyBytes.length > 0 && request.headers.get('Content-Type') === 'application/json';
        return {
            ...matchRoute(request.method, request.url),
            query: Object.fromEntries(new URL(request.url).searchParams),
            headers: Object.fromEntries(request.headers),
            body: hasJsonBody ? JSON.parse(new TextDecoder().decode(bodyBytes)) : undefined,
            bodyBytes
        };
    }

    async function handleRequest(request: Request): Promise<Response> {
        const apiRequest = await parseRequest(request);
        requests.push(apiRequest);

        const { route } = apiRequest;
        const reply = queuedReplies.get(route)?.shift() ?? overrides.get(route) ?? defaultReplies[route];
        const value: unknown = typeof reply === 'function' ? await reply(apiRequest) : reply;
        return value instanceof Response ? value : Response.json(value);
    }

    return {
        fetch: (request: Request) => Promise.race([handleRequest(request), rejectOnAbort(request.signal)]),
        matchRoute,
        /** Every request received, oldest first. */
        requests,
        getRequests: <R extends Route>(route: R) =>
            requests.filter((request): request is ApiRequest & ApiRequest<R> => request.route === route),
        /** Replaces the reply to every later request. */
        setReply: <R extends Route>(route: R, reply: Reply<R>) => void overrides.set(route, reply),
        /** Replaces the reply to one request. Several calls answer successive requests. */
        queueReply: <R extends Route>(route: R, reply: Reply<R>) =>
            void queuedReplies.set(route, [...(queuedReplies.get(route) ?? []), reply]),
        /** Restores the default reply. */
        resetReply: (route: Route) => void overrides.delete(route),
        hasOverride: (route: Route) => overrides.has(route) || Boolean(queuedReplies.get(route)?.length)
    };
}
