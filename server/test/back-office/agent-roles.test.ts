import { useTestServer } from '../support/test-server.js';

useTestServer();
