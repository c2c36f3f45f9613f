import createClient, { type Client } from 'openapi-fetch';
import type { AppServices } from '@/lib/services/app-services';
import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

/** A failed request rejects with `ApiError` or `NetworkError`. */
export type ApiClient = Client<paths>;

export interface ApiCredentials {
  getToken(): string;
  handleRejectedToken(token: string): void;
}

type ApiServices = Pick<AppServices, 'apiUrl' | 'background' | 'network'>;
type RequestSender = (request: Request) => Promise<Response>;

const REQUEST_TIMEOUT_MS = 20_000;
const BINARY_REQUEST_TIMEOUT_MS = 90_000;

function isJsonMessage({ headers }: Request | Response): boolean {
  return headers.get('Content-Type')?.startsWith('application/json') ?? false;
}

/** An image or a compressed track, either of which takes long to send on a weak signal. */
function hasBinaryBody(request: Request): boolean {
  const { headers } = request;
  return (
    headers.has('Content-Encoding') || (headers.has('Content-Type') && !isJsonMessage(request))
  );
}

async function sendWithTimeout(
  { network, background }: ApiServices,
  request: Request,
): Promise<Response> {
  const controller = new AbortController();
  const cancelTimer = background.startTimer(
    () => controller.abort(),
    hasBinaryBody(request) ? BINARY_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  );
  try {
    return await network.sendRequest(request, controller.signal);
  } catch {
    throw new NetworkError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    cancelTimer();
  }
}

async function readApiError(request: Request, response: Response): Promise<ApiError> {
  // A response to HEAD has no body, and a proxy's error page is not JSON.
  if (request.method === 'HEAD' || !isJsonMessage(response)) {
    return new ApiError(response.status, 'service_unavailable', `HTTP ${response.status}`);
  }
  const { code, message } = (await response.json()) as Schemas['ErrorResponse'];
  return new ApiError(response.status, code, message);
}

/** Wraps `sendRequest` so that it carries the session token, and rejects a refusal as `ApiError`. */
export function createApiSender(
  sendRequest: RequestSender,
  credentials?: ApiCredentials,
): RequestSender {
  return async (request) => {
    const token = credentials?.getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    const response = await sendRequest(request);
    if (response.ok) return response;
    if (response.status === 401 && token) credentials?.handleRejectedToken(token);
    throw await readApiError(request, response);
  };
}

export function createApiClient(services: ApiServices, credentials?: ApiCredentials): ApiClient {
  return createClient<paths>({
    baseUrl: services.apiUrl,
    fetch: createApiSender((request) => sendWithTimeout(services, request), credentials),
  });
}

/** Returns the body of a request made with an `ApiClient`. */
export async function readData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  return (await request).data as Data;
}

interface BinaryBodyOptions {
  body: string;
  bodySerializer: () => Uint8Array;
  headers: Record<string, string>;
}

/** Request options that send `bytes` unchanged. OpenAPI types a binary body as a string. */
export function createBinaryBody(bytes: Uint8Array, mediaType: string): BinaryBodyOptions {
  return { body: '', bodySerializer: () => bytes, headers: { 'Content-Type': mediaType } };
}
