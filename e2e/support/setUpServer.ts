import { startTestServer, stopTestServer } from './testServer';

beforeEach(startTestServer);
afterEach(stopTestServer);
